export { WaiverEditorScreen } from './shop/editor-screen.tsx';
export { ParticipantWaiverScreen } from './shop/participant-screen.tsx';
export { ShopWaiverScreen } from './shop/versions-screen.tsx';
export { MyWaiverScreen, WaiverLinkScreen } from './signing/signing-screens.tsx';
