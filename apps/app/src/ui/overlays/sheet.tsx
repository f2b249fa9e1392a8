import type { ReactNode } from 'react';
import { OverlayHost } from './overlay-host.tsx';
import { Panel, type SheetProps } from './panel.tsx';

/** A bottom sheet on a phone and a dialog on a desk. It holds the keyboard's focus while open. */
export function Sheet(props: SheetProps): ReactNode {
  return <Panel {...props} above={<OverlayHost />} />;
}
