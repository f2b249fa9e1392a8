import { nameSearch } from '@scuba-social/core/common';
import type { Person } from '@scuba-social/core/people';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { Chip, Row, space } from '../../../ui/index.ts';

const SHOWN = 4;
const searchFriends = nameSearch<Person>((friend) => [friend.displayName]);

interface FriendSuggestionsProps {
  friends: readonly Person[];
  typed: string;
  takenIds: readonly (string | null)[];
  onPick: (friend: Person) => void;
}

/** Friends whose names fit what has been typed. One who is picked here is tagged, and told. */
export function FriendSuggestions({ friends, typed, takenIds, onPick }: FriendSuggestionsProps): ReactNode {
  const fitting = typed.trim() === '' ? friends : searchFriends(friends, typed);
  const offered = fitting.filter(({ id }) => !takenIds.includes(id)).slice(0, SHOWN);
  if (offered.length === 0) return null;
  return (
    <Row wrap style={{ columnGap: space.sm }}>
      {offered.map((friend) => (
        <Chip key={friend.id} icon={UserCheck} label={`Tag ${friend.displayName}`} onPress={() => onPick(friend)} />
      ))}
    </Row>
  );
}
