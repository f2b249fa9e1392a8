export { GivenCardButton } from './given-card-button.tsx';
export { useCertifications, WalletKeeper } from './queries.ts';
export { ShownCardView } from './shown-card.tsx';
export { StatusBadge } from './status-badge.tsx';
export { VerificationQueue } from './verification-queue.tsx';
export { WalletLink } from './wallet-link.tsx';
