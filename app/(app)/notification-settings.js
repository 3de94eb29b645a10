export { NotificationSettingsScreen as default } from '../../src/screens/reminders/NotificationSettingsScreen';
