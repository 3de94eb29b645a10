export { SharePreviewScreen as default } from '../../../../src/screens/shares/SharePreviewScreen';
