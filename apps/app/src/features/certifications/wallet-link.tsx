import { cardTitle } from '@scuba-social/core/certifications';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { ListRow } from '../../ui/index.ts';
import { useCertifications } from './queries.ts';

/** The wallet's row on the Profile tab, which names the highest card. */
export function WalletLink(): ReactNode {
  const [highest, ...others] = useCertifications().data ?? [];
  const more = others.length > 0 ? ` and ${others.length} more` : '';
  return (
    <ListRow
      icon={IdCard}
      title="Certifications"
      subtitle={highest ? cardTitle(highest) + more : 'Your cards, with a code for check-in'}
      {...useNavigator().link('Certifications')}
    />
  );
}
