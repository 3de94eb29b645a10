export { CompareScreen as default } from '../../../../src/screens/documents/CompareScreen';
