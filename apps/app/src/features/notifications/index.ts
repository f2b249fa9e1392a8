export { NotificationBell } from './bell.tsx';
export { NotificationHost } from './host.tsx';
export { useUnreadCount } from './inbox.ts';
export { useOfferPush } from './push.ts';
export { notificationRoutes } from './routes.ts';
