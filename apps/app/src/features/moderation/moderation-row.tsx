import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { ListRow } from '../../ui/index.ts';
import { useWaiting } from './queries.ts';

export function ModerationRow(): ReactNode {
  const waiting = Object.values(useWaiting()).reduce((sum, count) => sum + count, 0);
  return (
    <ListRow
      icon={ShieldCheck}
      title="Moderation"
      value={waiting > 0 ? `${waiting} waiting` : undefined}
      {...useNavigator().link('Moderation')}
    />
  );
}
