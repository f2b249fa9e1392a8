export { DepartureMessageScreen } from './departure/departure-message-screen.tsx';
export { MessagesScreen, ShopMessagesScreen } from './inbox/inbox-screens.tsx';
export { ConversationScreen, MessageToScreen } from './thread/conversation-screens.tsx';
