import { type ShownCard, tierLabel } from '@scuba-social/core/certifications';
import type { ReactNode } from 'react';
import { Column, Text } from '../../ui/index.ts';
import { PhotoGallery } from '../photos/index.ts';
import { CardFaceView } from './card-face.tsx';

/** Someone else's card, for a shop's staff or a moderator. `children` stand between the card and its photo. */
export function ShownCardView({ card, children }: { card: ShownCard; children?: ReactNode }): ReactNode {
  const { holder, tier, photoId, verifyStatus } = card;
  const rank = tier === null ? 'Not a ranked level' : `Counts as ${tierLabel(tier)}`;
  return (
    <Column gap="md">
      <CardFaceView card={card} />
      <Text variant="small" color="muted" align="center">
        {verifyStatus === 'rejected' ? 'Counts for nothing' : rank} · In {holder.displayName}’s wallet
      </Text>
      {children}
      {photoId && <PhotoGallery ownerId={holder.id} ids={[photoId]} />}
    </Column>
  );
}
