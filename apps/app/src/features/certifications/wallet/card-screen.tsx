import { type Certification, cardTitle } from '@scuba-social/core/certifications';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useAccount } from '../../../account/index.ts';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { confirm, IconButton, Screen, Section, Text, toast } from '../../../ui/index.ts';
import { PhotoGallery } from '../../photos/index.ts';
import { CardFaceView } from '../card-face.tsx';
import { WithCard } from '../with-card.tsx';
import { PHOTO_AUDIENCE } from '../wording.ts';
import { CardCode } from './card-code.tsx';
import { ScanHistory } from './scan-history.tsx';
import { useCardAction } from './use-card-action.ts';
import { VerificationNotice } from './verification-notice.tsx';

/** Beside the wallet, the card itself is already in view. */
export function CardView({ card, besideWallet }: { card: Certification; besideWallet?: boolean }): ReactNode {
  const { id, photoId } = card;
  const navigator = useNavigator();
  const account = useAccount();
  const removal = useCardAction(async () => {
    await api.DELETE('/api/certifications/{id}', { params: { path: { id } } });
    toast('Card deleted');
    if (!besideWallet) navigator.popTo('Certifications');
  });

  async function remove(): Promise<void> {
    const message = 'Its code stops working, and it comes off any booking that it is linked to.';
    if (
      await confirm({ title: `Delete ${cardTitle(card)}?`, message, confirmLabel: 'Delete card', destructive: true })
    ) {
      removal.mutate();
    }
  }

  return (
    <Screen
      title={cardTitle(card)}
      width="narrow"
      actions={
        <>
          <IconButton icon={Pencil} label="Edit" {...navigator.link('CertificationEditor', { id })} />
          <IconButton icon={Trash} label="Delete" disabled={removal.isPending} onPress={remove} />
        </>
      }
    >
      {!besideWallet && <CardFaceView card={card} />}
      <CardCode card={card} />
      <VerificationNotice card={card} />
      {photoId && (
        <Section title="Photo">
          <PhotoGallery ownerId={account.id} ids={[photoId]} />
          <Text variant="small" color="muted">
            {PHOTO_AUDIENCE}
          </Text>
        </Section>
      )}
      <ScanHistory id={id} />
    </Screen>
  );
}

export function CertificationScreen(): ReactNode {
  return <WithCard id={useParams('Certification').id}>{(card) => <CardView card={card} />}</WithCard>;
}
