import { OFFERING_KIND_LABELS, type Offering } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Button, EmptyState, formatInstant, ListRow, PagedList, radius, Screen } from '../../../ui/index.ts';
import { describePrice, OfferingCover } from '../../offerings/index.ts';
import { ShopGate } from '../shop-gate.tsx';
import { StatusBadge } from './status-badge.tsx';
import { useShopOfferings } from './use-shop-offerings.ts';

const itemsOf = (page: { items: Offering[] }): Offering[] => page.items;

function OfferingRow({ offering }: { offering: Offering }): ReactNode {
  const { id: offeringId, operatorId, kind, nextStartAt, timeZone } = offering;
  const next = nextStartAt ? `Next: ${formatInstant(nextStartAt, 'weekdayDate', timeZone)}` : 'No upcoming dates';
  return (
    <ListRow
      leading={
        <OfferingCover
          offering={offering}
          size="small"
          style={{ width: 64, height: 64, borderRadius: radius.control }}
        />
      }
      title={offering.title}
      subtitle={`${OFFERING_KIND_LABELS[kind]} · ${describePrice(offering)}\n${next}`}
      trailing={<StatusBadge status={offering.status} />}
      {...useNavigator().link('ManagedOffering', { operatorId, offeringId })}
    />
  );
}

function ShopOfferings({ shop }: { shop: Operator }): ReactNode {
  const { link } = useNavigator();
  const isOwner = shop.role === 'owner';
  const message = isOwner
    ? 'Start with your most popular trip. It stays a draft until you publish it.'
    : 'The owner has not added any.';
  return (
    <Screen
      title="Offerings"
      scroll={false}
      actions={
        isOwner && (
          <Button
            compact
            label="New offering"
            icon={Plus}
            variant="primary"
            {...link('OfferingEditor', { operatorId: shop.id })}
          />
        )
      }
    >
      <PagedList
        query={useShopOfferings(shop.id)}
        itemsOf={itemsOf}
        keyOf={({ id }) => id}
        renderItem={(offering) => <OfferingRow offering={offering} />}
        empty={<EmptyState title="No offerings yet" message={message} />}
      />
    </Screen>
  );
}

export function ShopOfferingsScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('ShopOfferings').operatorId} title="Offerings">
      {(shop) => <ShopOfferings shop={shop} />}
    </ShopGate>
  );
}
