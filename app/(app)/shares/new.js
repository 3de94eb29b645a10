export { ShareSetupScreen as default } from '../../../src/screens/shares/ShareSetupScreen';
