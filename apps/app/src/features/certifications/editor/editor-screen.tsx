import { zodResolver } from '@hookform/resolvers/zod';
import { type CardInput, type Certification, cardInputSchema, tierOf } from '@scuba-social/core/certifications';
import { newId } from '@scuba-social/core/common';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../../account/index.ts';
import { api } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { Banner, Button, Screen, toast, useSubmit } from '../../../ui/index.ts';
import { CardFaceView } from '../card-face.tsx';
import { useCertifications } from '../queries.ts';
import { WithCard } from '../with-card.tsx';
import { CardFields } from './card-fields.tsx';

const EDIT_WARNINGS = {
  verified: 'Changing anything makes this card unverified. You can then ask again.',
  pending: 'Changing anything withdraws your request for verification. You can then ask again.',
};

const photoIdsOf = ({ photoId }: CardInput): string[] => (photoId ? [photoId] : []);

function CardEditor({ card }: { card?: Certification }): ReactNode {
  const navigator = useNavigator();
  const { photos } = useAccount();
  const wallet = useCertifications();
  const { displayName } = useMe();
  // Made once, so that sending the form again after a lost answer adds no second card.
  const [id] = useState(card?.id ?? newId());
  const holderName = wallet.data?.[0]?.holderName ?? displayName;
  const form = useForm<CardInput>({
    resolver: zodResolver(cardInputSchema),
    defaultValues: card ?? { agency: '', level: '', holderName, number: '', issuedOn: '', photoId: null },
  });
  const { isDirty } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty, () => photos.release(photoIdsOf(form.getValues())));

  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await photos.uploadHeld(photoIdsOf(body));
    await api.PUT('/api/certifications/{id}', { params: { path: { id } }, body });
    await wallet.refetch();
    toast(card ? 'Card saved' : 'Card added');
    allowLeaving();
    navigator.goBack();
  });

  const typed = form.watch();
  const status = card?.verifyStatus ?? 'unverified';
  return (
    <Screen
      title={card ? 'Edit card' : 'Add a card'}
      width="narrow"
      footer={
        <>
          {failure}
          <Button label="Save card" variant="primary" loading={busy} onPress={submit} />
        </>
      }
    >
      <CardFaceView
        card={{
          ...typed,
          agency: typed.agency || 'Agency',
          level: typed.level || 'Level',
          tier: typed.level ? tierOf(typed) : 0,
          verifyStatus: isDirty ? 'unverified' : status,
        }}
      />
      {(status === 'verified' || status === 'pending') && <Banner tone="warning" message={EDIT_WARNINGS[status]} />}
      <CardFields control={form.control} />
    </Screen>
  );
}

export function CertificationEditorScreen(): ReactNode {
  const id = useParams('CertificationEditor')?.id;
  return id ? <WithCard id={id}>{(card) => <CardEditor card={card} />}</WithCard> : <CardEditor />;
}
