import type { Offering } from '@scuba-social/core/offerings';
import type { ReactNode } from 'react';
import { QueryView, Screen } from '../../../ui/index.ts';
import { useOffering } from '../../offerings/index.ts';

/** Stands in for a screen until its offering has loaded. */
export function OfferingGate({ id, children }: { id: string; children: (offering: Offering) => ReactNode }): ReactNode {
  const query = useOffering(id);
  if (query.data) return children(query.data);
  return (
    <Screen title="Offering">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
