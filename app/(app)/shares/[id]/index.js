export { ShareTrackingScreen as default } from '../../../../src/screens/shares/ShareTrackingScreen';
