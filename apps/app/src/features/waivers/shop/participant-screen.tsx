import type { ParticipantWaiver, SigningLink, WaiverState } from '@scuba-social/core/waivers';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import { type ReactNode, useState } from 'react';
import { $api, api, dataOf } from '../../../api/index.ts';
import { useParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  Column,
  confirm,
  Disclosure,
  EmptyState,
  formatInstant,
  QueryView,
  Screen,
  type Tone,
} from '../../../ui/index.ts';
import { ShopGate, useShopAction } from '../../business/index.ts';
import { LinkSheet } from '../link-sheet.tsx';
import { WAIVER_QUERY } from '../queries.ts';
import { SignedWaiverView } from '../signed-waiver.tsx';
import { describeTrip } from '../wording.ts';
import { ClearanceSheet } from './clearance-sheet.tsx';

type SeatPath = { operatorId: string; participantId: string };

const VERDICTS: Partial<Record<WaiverState['medical'], { tone: Tone; message: string }>> = {
  clear: { tone: 'success', message: 'Every medical answer is no.' },
  needs_clearance: { tone: 'warning', message: 'A yes needs a doctor’s clearance before diving.' },
  cleared: { tone: 'success', message: 'A doctor has cleared them to dive.' },
};

function Unsigned({ path, waiver: { request } }: { path: SeatPath; waiver: ParticipantWaiver }): ReactNode {
  const [link, setLink] = useState<SigningLink | null>(null);
  const makeLink = useShopAction(() =>
    dataOf(api.POST('/api/operators/{operatorId}/participants/{participantId}/waiver-link', { params: { path } })).then(
      setLink,
    ),
  );
  if (!request.form) {
    return (
      <EmptyState
        icon={FilePen}
        title="Nothing to sign"
        message="The seat is cancelled, or the shop asks for no waiver."
      />
    );
  }
  return (
    <EmptyState
      icon={FilePen}
      title="Not signed yet"
      message="Show them a code to scan, or send the link. This page changes when they sign."
    >
      <Button
        label="Get signing link"
        variant="primary"
        loading={makeLink.isPending}
        onPress={() => makeLink.mutate()}
      />
      {link && <LinkSheet name={request.participantName} link={link} onClose={() => setLink(null)} />}
    </EmptyState>
  );
}

function Paperwork({ path, waiver }: { path: SeatPath; waiver: ParticipantWaiver }): ReactNode {
  const { request, state, signed, earlier } = waiver;
  const [isClearing, setClearing] = useState(false);
  const setAside = useShopAction(async () => {
    const message = 'Use this to correct a mistake. What they signed before stays on this page.';
    if (!(await confirm({ title: 'Ask them to sign again?', message, confirmLabel: 'Ask again' }))) return;
    await api.DELETE('/api/operators/{operatorId}/participants/{participantId}/waiver', { params: { path } });
  });
  const footer = state.medical === 'needs_clearance' && (
    <Button label="Record doctor’s clearance" variant="primary" onPress={() => setClearing(true)} />
  );
  return (
    <Screen title={request.participantName} subtitle={describeTrip(request)} footer={footer}>
      {signed ? (
        <>
          <Banner
            title="Waiver signed"
            {...(VERDICTS[state.medical] ?? { tone: 'success', message: signed.form.title })}
          />
          <SignedWaiverView waiver={signed} timeZone={request.timeZone} />
          <Button label="Ask to sign again" variant="ghost" onPress={() => setAside.mutate()} />
        </>
      ) : (
        <Unsigned path={path} waiver={waiver} />
      )}
      {earlier.map((old) => (
        <Disclosure
          key={old.signedAt}
          title={`Signed earlier by ${old.signedName}`}
          summary={`${formatInstant(old.signedAt, 'date', request.timeZone)}${old.answers.includes(true) ? ', with a yes' : ''}`}
        >
          <Column gap="lg">
            <SignedWaiverView waiver={old} timeZone={request.timeZone} />
          </Column>
        </Disclosure>
      ))}
      {isClearing && <ClearanceSheet path={path} today={request.today} onClose={() => setClearing(false)} />}
    </Screen>
  );
}

export function ParticipantWaiverScreen(): ReactNode {
  const path = useParams('ParticipantWaiver');
  const query = $api.useQuery(
    'get',
    '/api/operators/{operatorId}/participants/{participantId}/waiver',
    { params: { path } },
    WAIVER_QUERY,
  );
  const waiting = (
    <Screen title="Waiver">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
  return (
    <ShopGate operatorId={path.operatorId} title="Waiver">
      {() => (query.data ? <Paperwork path={path} waiver={query.data} /> : waiting)}
    </ShopGate>
  );
}
