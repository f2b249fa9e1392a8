import type { ShownCard } from '@scuba-social/core/certifications';
import { AppError } from '@scuba-social/core/errors';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../api/index.ts';
import { useParams } from '../../navigation/index.ts';
import { Banner, Button, Column, errorMessage, Row, Screen, useIsWide } from '../../ui/index.ts';
import { DiverSeats } from '../bookings/index.ts';
import { ShopGate } from '../business/index.ts';
import { CodeScanner } from '../scanner/index.ts';
import { ShownCardView } from './shown-card.tsx';

function Scanned({ operatorId, card }: { operatorId: string; card: ShownCard }): ReactNode {
  const wide = useIsWide();
  const seats = <DiverSeats operatorId={operatorId} userId={card.holder.id} />;
  if (!wide) return <ShownCardView card={card}>{seats}</ShownCardView>;
  return (
    <Row gap="xl" align="flex-start">
      <Column style={{ width: 360 }}>
        <ShownCardView card={card} />
      </Column>
      <Column gap="md" grow>
        {seats}
      </Column>
    </Row>
  );
}

function CheckIn({ operatorId }: { operatorId: string }): ReactNode {
  const scan = useMutation({
    mutationFn: (code: string) =>
      dataOf(
        api.POST('/api/operators/{operatorId}/certification-scans', {
          params: { path: { operatorId } },
          body: { code },
        }),
      ),
  });
  const { data: card, error } = scan;
  const isUnknown = error instanceof AppError && error.code === 'not_found';
  return (
    <Screen
      title="Check in"
      subtitle={card ? undefined : 'Scan a diver’s certification card'}
      width={card ? 'wide' : 'narrow'}
      footer={card && <Button label="Scan the next diver" variant="primary" onPress={scan.reset} />}
    >
      {error && (
        <Banner
          tone="danger"
          title={isUnknown ? 'Not found' : undefined}
          message={isUnknown ? 'No card has this code. It may have been deleted, or mistyped.' : errorMessage(error)}
          action={isUnknown ? undefined : { label: 'Retry', onPress: () => scan.mutate(scan.variables) }}
        />
      )}
      {card ? (
        <Scanned operatorId={operatorId} card={card} />
      ) : (
        <CodeScanner label="Card code" busy={scan.isPending} onCode={scan.mutate} />
      )}
    </Screen>
  );
}

export function CheckInScreen(): ReactNode {
  const { operatorId } = useParams('CheckIn');
  return (
    <ShopGate operatorId={operatorId} title="Check in">
      {() => <CheckIn operatorId={operatorId} />}
    </ShopGate>
  );
}
