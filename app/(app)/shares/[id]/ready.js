export { ShareReadyScreen as default } from '../../../../src/screens/shares/ShareReadyScreen';
