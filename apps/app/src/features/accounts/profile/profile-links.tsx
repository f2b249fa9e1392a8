import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { ListGroup, ListRow } from '../../../ui/index.ts';

/** One row for each screen that stands under the Profile tab. */
export function ProfileLinks(): ReactNode {
  const { link } = useNavigator();
  return (
    <ListGroup>
      <ListRow icon={Settings} title="Settings" subtitle="Units, privacy and your account" {...link('Settings')} />
    </ListGroup>
  );
}
