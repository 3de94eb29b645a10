export { AllSharesScreen as default } from '../../../src/screens/shares/AllSharesScreen';
