export { WorkRecordScreen as default } from '../../../src/screens/records/WorkRecordScreen';
