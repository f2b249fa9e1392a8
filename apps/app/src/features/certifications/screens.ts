export { CheckInScreen } from './check-in-screen.tsx';
export { CertificationEditorScreen } from './editor/editor-screen.tsx';
export { CertificationScreen } from './wallet/card-screen.tsx';
export { CertificationsScreen } from './wallet/wallet-screen.tsx';
