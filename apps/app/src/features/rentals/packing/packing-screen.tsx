import { describeGear, type PackingList } from '@scuba-social/core/rentals';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { $api } from '../../../api/index.ts';
import { useParams } from '../../../navigation/index.ts';
import {
  Banner,
  EmptyState,
  Figure,
  formatInstant,
  ListGroup,
  QueryView,
  Row,
  Screen,
  Section,
} from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { STOCK_QUERY } from '../queries.ts';
import { PersonGear } from './person-gear.tsx';

function Totals({ totals }: Pick<PackingList, 'totals'>): ReactNode {
  return (
    <Row role="group" aria-label="To pack" gap="xl" wrap>
      {totals.map((total) => (
        <Figure key={describeGear(total)} label={describeGear(total)} value={total.count} />
      ))}
    </Row>
  );
}

function People({ operatorId, list }: { operatorId: string; list: PackingList }): ReactNode {
  const shortages = list.totals.filter(({ shortBy }) => shortBy > 0);
  if (list.people.length === 0) return <EmptyState icon={Package} title="Nobody is booked yet" />;
  return (
    <>
      {shortages.length > 0 && (
        <Banner
          tone="danger"
          title="Not enough gear"
          message={`Short of ${shortages.map((gear) => `${gear.shortBy} × ${describeGear(gear)}`).join(', ')}. Try another size.`}
        />
      )}
      <Section title="By person">
        <ListGroup>
          {list.people.map((person) => (
            <PersonGear key={person.participantId} operatorId={operatorId} person={person} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

export function PackingListScreen(): ReactNode {
  const path = useParams('PackingList');
  const query = $api.useQuery(
    'get',
    '/api/operators/{operatorId}/slots/{slotId}/packing-list',
    { params: { path } },
    STOCK_QUERY,
  );
  const { data } = query;
  return (
    <ShopGate operatorId={path.operatorId} title="Packing list">
      {({ timeZone }) => (
        <Screen
          title="Packing list"
          subtitle={data && `${data.title} · ${formatInstant(data.startAt, 'dateTime', timeZone)}`}
          hero={data?.totals.length ? <Totals totals={data.totals} /> : undefined}
        >
          <QueryView query={query}>{(list) => <People operatorId={path.operatorId} list={list} />}</QueryView>
        </Screen>
      )}
    </ShopGate>
  );
}
