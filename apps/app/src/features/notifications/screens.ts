export { NotificationsScreen } from './inbox-screen.tsx';
export { NotificationSettingsScreen } from './settings-screen.tsx';
