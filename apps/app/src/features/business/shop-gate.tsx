import { AppError } from '@scuba-social/core/errors';
import type { Operator } from '@scuba-social/core/operators';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState, QueryView, Screen } from '../../ui/index.ts';
import { useShop } from './queries.ts';

interface ShopGateProps {
  operatorId: string;
  /** The screen's title while the shop loads, or is refused. */
  title: string;
  ownerOnly?: boolean;
  /** Returns a whole `Screen`. */
  children: (shop: Operator) => ReactNode;
}

/** Stands around each of a shop's screens, and closes it the moment that the user is removed from the staff. */
export function ShopGate({ operatorId, title, ownerOnly, children }: ShopGateProps): ReactNode {
  const query = useShop(operatorId);
  const { data: shop, error } = query;
  const isOutsider = error instanceof AppError && error.code === 'not_allowed';
  if (isOutsider || (ownerOnly && shop?.role === 'staff')) {
    const message = isOutsider ? 'You are not on this shop’s team.' : 'Only the owner can open this.';
    return (
      <Screen title={title}>
        <EmptyState icon={Lock} title="Not allowed" message={message} />
      </Screen>
    );
  }
  if (shop) return children(shop);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
