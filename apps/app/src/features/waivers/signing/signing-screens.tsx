import { AppError } from '@scuba-social/core/errors';
import {
  medicalStateOf,
  type SignatureInput,
  type SignedWaiver,
  type SigningRequest,
} from '@scuba-social/core/waivers';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import FileCheck from 'lucide-react-native/icons/file-check';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { $api, api, dataOf } from '../../../api/index.ts';
import { useParams } from '../../../navigation/index.ts';
import { Banner, EmptyState, QueryView, Screen } from '../../../ui/index.ts';
import { WAIVER_QUERY } from '../queries.ts';
import { SignedWaiverView } from '../signed-waiver.tsx';
import { describeTrip } from '../wording.ts';
import { SigningForm } from './signing-form.tsx';

interface SigningProps {
  query: UseQueryResult<{ request: SigningRequest; signed?: SignedWaiver | null }, unknown>;
  send: (input: SignatureInput) => Promise<unknown>;
}

function Outcome({ request, signed }: NonNullable<SigningProps['query']['data']>): ReactNode {
  const { shopName, participantName, isSigned, timeZone } = request;
  if (!isSigned) return <EmptyState icon={FileCheck} title="Nothing to sign" message={describeTrip(request)} />;
  if (!signed) {
    return (
      <EmptyState icon={FileCheck} title="Signed" message={`${shopName} has the waiver for ${participantName}.`} />
    );
  }
  return (
    <>
      {medicalStateOf(signed.answers, signed.clearance !== null) === 'needs_clearance' ? (
        <Banner tone="warning" title="Signed" message={`Bring a doctor’s written clearance to ${shopName}.`} />
      ) : (
        <Banner tone="success" title="Signed" message={describeTrip(request)} />
      )}
      <SignedWaiverView waiver={signed} timeZone={timeZone} />
    </>
  );
}

function Signing({ query, send }: SigningProps): ReactNode {
  const request = query.data?.request;
  if (request?.form) {
    const sign = async (input: SignatureInput): Promise<unknown> => {
      await send(input).catch((error: unknown) => {
        // The shop may have published a new version, or the waiver was signed on another device.
        if (error instanceof AppError && error.code === 'conflict') void query.refetch();
        throw error;
      });
      return query.refetch();
    };
    return <SigningForm key={request.form.id} request={request} waiver={request.form} sign={sign} />;
  }
  return (
    <Screen title="Waiver">
      <QueryView query={query}>{(data) => <Outcome {...data} />}</QueryView>
    </Screen>
  );
}

export function MyWaiverScreen(): ReactNode {
  const params = { path: useParams('MyWaiver') };
  const query = $api.useQuery('get', '/api/participants/{participantId}/waiver', { params }, WAIVER_QUERY);
  return (
    <Signing query={query} send={(body) => api.POST('/api/participants/{participantId}/waiver', { params, body })} />
  );
}

export function WaiverLinkScreen(): ReactNode {
  const { token = '' } = useParams('WaiverLink');
  const query = useQuery({
    queryKey: ['waiver-link', token],
    queryFn: async () => ({ request: await dataOf(api.POST('/api/waiver-links/read', { body: { token } })) }),
  });
  if (query.error instanceof AppError && ['not_found', 'invalid_input'].includes(query.error.code)) {
    return (
      <Screen title="Waiver">
        <EmptyState icon={Unlink} title="This link no longer works" message="Ask the shop for a new one." />
      </Screen>
    );
  }
  return <Signing query={query} send={(input) => api.POST('/api/waiver-links/sign', { body: { ...input, token } })} />;
}
