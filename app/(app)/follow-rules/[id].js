export { RuleScreen as default } from '../../../src/screens/reminders/RuleScreen';
