import { zodResolver } from '@hookform/resolvers/zod';
import { cardTitle, type VerificationRequest } from '@scuba-social/core/certifications';
import { type DecisionInput, decisionInputSchema, MODERATION_TOPIC } from '@scuba-social/core/moderation';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api, dataOf } from '../../api/index.ts';
import {
  Button,
  Column,
  EmptyState,
  errorMessage,
  FormTextField,
  PagedList,
  Row,
  Sheet,
  toast,
  useIsWide,
  useSubmit,
} from '../../ui/index.ts';
import { PhotoGallery } from '../photos/index.ts';
import { ShownCardView } from './shown-card.tsx';

interface RequestProps {
  request: VerificationRequest;
  onDecided: () => Promise<unknown>;
}

function RejectSheet({ request: { id, card }, onDecided, onClose }: RequestProps & { onClose: () => void }): ReactNode {
  const form = useForm<DecisionInput>({ resolver: zodResolver(decisionInputSchema), defaultValues: { reason: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await api.POST('/api/verification-requests/{id}/reject', { params: { path: { id } }, body });
    onClose();
    toast('Card rejected');
    await onDecided();
  });
  return (
    <Sheet
      visible
      title={`Reject ${cardTitle(card)}`}
      onClose={onClose}
      footer={<Button label="Reject card" variant="danger" loading={busy} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${card.holder.displayName} sees this.`}
        multiline
      />
      {failure}
    </Sheet>
  );
}

function Request({ request, onDecided }: RequestProps): ReactNode {
  const { id, card } = request;
  const wide = useIsWide();
  const Sides = wide ? Row : Column;
  const [isRejecting, setRejecting] = useState(false);
  const approval = useMutation({
    mutationFn: () => api.POST('/api/verification-requests/{id}/approve', { params: { path: { id } } }),
    onSuccess: () => toast('Card verified'),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
    onSettled: onDecided,
  });
  return (
    <Column role="group" aria-label={`${cardTitle(card)} of ${card.holder.displayName}`} gap="md" padding="lg">
      <Sides gap="lg" align="stretch">
        <Column grow={wide}>
          <ShownCardView card={{ ...card, photoId: null }} />
        </Column>
        <Column grow={wide}>{card.photoId && <PhotoGallery ownerId={card.holder.id} ids={[card.photoId]} />}</Column>
      </Sides>
      <Row gap="sm" justify="flex-end">
        <Button label="Reject" variant="dangerGhost" onPress={() => setRejecting(true)} />
        <Button label="Verify" icon={BadgeCheck} loading={approval.isPending} onPress={() => approval.mutate()} />
      </Row>
      {isRejecting && <RejectSheet request={request} onDecided={onDecided} onClose={() => setRejecting(false)} />}
    </Column>
  );
}

const itemsOf = (page: { items: VerificationRequest[] }): VerificationRequest[] => page.items;

/** For a moderator: each card as it was typed, beside its photo. It scrolls itself. */
export function VerificationQueue(): ReactNode {
  const query = useInfiniteQuery({
    queryKey: ['verification-requests'],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/api/verification-requests', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { live: [MODERATION_TOPIC] },
  });
  return (
    <PagedList
      query={query}
      itemsOf={itemsOf}
      keyOf={({ id }) => id}
      empty={<EmptyState icon={BadgeCheck} title="No cards to verify" />}
      renderItem={(request) => <Request key={request.id} request={request} onDecided={query.refetch} />}
    />
  );
}
