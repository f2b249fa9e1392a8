import Briefcase from 'lucide-react-native/icons/briefcase';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { ListGroup, ListRow } from '../../../ui/index.ts';
import { WalletLink } from '../../certifications/index.ts';
import { ModerationRow } from '../../moderation/index.ts';

/** One row for each screen that stands under the Profile tab. */
export function ProfileLinks(): ReactNode {
  const { link } = useNavigator();
  const { id, role } = useMe();
  return (
    <ListGroup>
      <WalletLink />
      <ListRow icon={Newspaper} title="My posts and dives" {...link('Person', { id })} />
      <ListRow icon={Users} title="Friends" {...link('People', { tab: 'friends' })} />
      <ListRow icon={Briefcase} title="Jobs" subtitle="Work in diving, and your applications" {...link('Jobs')} />
      {role !== 'operator_owner' && (
        <ListRow
          icon={Store}
          title="Run a dive shop"
          subtitle="Sell trips, courses and rentals"
          {...link('OperatorSetup')}
        />
      )}
      {role === 'moderator' && <ModerationRow />}
      <ListRow icon={Settings} title="Settings" subtitle="Units, privacy and your account" {...link('Settings')} />
    </ListGroup>
  );
}
