export { TimedRemindersScreen as default } from '../../src/screens/reminders/TimedRemindersScreen';
