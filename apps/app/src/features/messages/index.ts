export { InboxButton } from './inbox-button.tsx';
export { messagesModule } from './sender.ts';
export { AttachmentCard } from './thread/attachment-card.tsx';
export { useUnreadConversationCount, useUnreadShopCount } from './unread.ts';
