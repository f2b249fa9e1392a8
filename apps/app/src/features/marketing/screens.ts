export { CampaignScreen } from './campaigns/campaign-screen.tsx';
export { CampaignEditorScreen } from './campaigns/editor-screen.tsx';
export { MarketingScreen } from './marketing-screen.tsx';
export { ShopNewsScreen } from './news/shop-news-screen.tsx';
export { UnsubscribeScreen } from './news/unsubscribe-screen.tsx';
export { WalletStatementScreen } from './wallet/statement-screen.tsx';
