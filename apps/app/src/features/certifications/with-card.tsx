import type { Certification } from '@scuba-social/core/certifications';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { EmptyState, QueryView, Screen } from '../../ui/index.ts';
import { useCertifications } from './queries.ts';

/** `children` returns a whole `Screen`. */
export function WithCard({ id, children }: { id: string; children: (card: Certification) => ReactNode }): ReactNode {
  const wallet = useCertifications();
  const card = wallet.data?.find((each) => each.id === id);
  if (card) return children(card);
  return (
    <Screen title="Certification">
      <QueryView query={wallet}>
        {() => <EmptyState icon={IdCard} title="Not found" message="This card is not in your wallet." />}
      </QueryView>
    </Screen>
  );
}
