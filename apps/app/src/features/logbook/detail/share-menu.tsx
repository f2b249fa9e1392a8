import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Menu } from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../../accounts/index.ts';

const AUDIENCES = VISIBILITY_OPTIONS.filter(({ value }) => value === 'friends' || value === 'community');

/** Starts a post about a dive. */
export function ShareMenu({ diveId }: { diveId: string }): ReactNode {
  const { navigate } = useNavigator();
  const items = AUDIENCES.map(({ value, ...audience }) => ({
    ...audience,
    label: `Share to ${value}`,
    onPress: () => navigate('NewPost', { diveId, visibility: value }),
  }));
  return <Menu label="Share" icon={Share} items={items} />;
}
