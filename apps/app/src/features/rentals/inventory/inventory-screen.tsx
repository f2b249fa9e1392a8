import { dayIn, shiftDay } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import { type Inventory, STOCK_DAYS_SHOWN, type StockItem } from '@scuba-social/core/rentals';
import { keepPreviousData } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { $api } from '../../../api/index.ts';
import { useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Button,
  EmptyState,
  formatWallClock,
  IconButton,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { STOCK_QUERY } from '../queries.ts';
import { AvailabilityGrid } from './availability-grid.tsx';
import { GearOut } from './gear-out.tsx';
import { IncludedGear } from './included-gear.tsx';
import { StockSheet } from './stock-sheet.tsx';

function Week(props: { shop: Operator; inventory: Inventory; onOpen: (item: StockItem) => void }): ReactNode {
  const { shop, inventory, onOpen } = props;
  const setParams = useSetParams('Inventory');
  const today = dayIn(new Date(), shop.timeZone);
  const [from = today] = inventory.days;
  const turn = (weeks: number) => (): void => {
    const day = shiftDay(from, weeks * STOCK_DAYS_SHOWN);
    setParams({ from: day > today ? day : undefined });
  };
  if (inventory.items.length === 0) {
    const message = 'List what you rent out, and nobody can book more of it than you have.';
    return <EmptyState icon={Package} title="No gear listed" message={message} />;
  }
  const arrows = (
    <Row>
      <IconButton icon={ChevronLeft} label="Previous week" disabled={from <= today} onPress={turn(-1)} />
      <IconButton icon={ChevronRight} label="Next week" onPress={turn(1)} />
    </Row>
  );
  return (
    <Section title={`Free from ${formatWallClock(from, 'dayMonth')}`} action={arrows}>
      <AvailabilityGrid inventory={inventory} onOpen={onOpen} />
      <Text variant="caption" color="muted">
        How many are free all day. Below zero, more is booked than you have. Overdue gear is not free until it is back.
      </Text>
    </Section>
  );
}

function Stockroom({ shop, from }: { shop: Operator; from: string | undefined }): ReactNode {
  const [editing, setEditing] = useState<{ item?: StockItem } | null>(null);
  const params = { path: { operatorId: shop.id }, query: { from } };
  const options = { ...STOCK_QUERY, placeholderData: keepPreviousData };
  const query = $api.useQuery('get', '/api/operators/{operatorId}/stock', { params }, options);
  const add = <Button compact label="Add gear" icon={Plus} variant="primary" onPress={() => setEditing({})} />;
  return (
    <Screen title="Inventory" actions={query.data && add}>
      <QueryView query={query}>
        {(inventory) => (
          <>
            <GearOut title="Overdue" shop={shop} loans={inventory.loans.filter((loan) => loan.isOverdue)} />
            <Week shop={shop} inventory={inventory} onOpen={(item) => setEditing({ item })} />
            <GearOut title="Out now" shop={shop} loans={inventory.loans.filter((loan) => !loan.isOverdue)} />
            <IncludedGear shop={shop} offerings={inventory.offerings} />
            {editing && (
              <StockSheet shop={shop} stock={inventory.items} item={editing.item} onClose={() => setEditing(null)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function InventoryScreen(): ReactNode {
  const { operatorId, from } = useParams('Inventory');
  return (
    <ShopGate operatorId={operatorId} title="Inventory">
      {(shop) => <Stockroom shop={shop} from={from} />}
    </ShopGate>
  );
}
