import type { Visibility } from '@scuba-social/core/common';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { Option } from '../../ui/index.ts';

export const VISIBILITY_OPTIONS: readonly Option<Visibility>[] = [
  { value: 'private', label: 'Private', description: 'Only you', icon: Lock },
  { value: 'friends', label: 'Friends', description: 'You and your friends', icon: UserCheck },
  { value: 'community', label: 'Community', description: 'Anyone who is signed in', icon: Users },
  { value: 'public', label: 'Public', description: 'Also on site pages and in Explore', icon: Globe },
];
