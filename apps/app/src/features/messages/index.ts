export { InboxButton } from './inbox-button.tsx';
export { messagesModule } from './sender.ts';
export { useUnreadConversationCount, useUnreadShopCount } from './unread.ts';
