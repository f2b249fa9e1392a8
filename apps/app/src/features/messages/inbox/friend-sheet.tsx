import { foldText } from '@scuba-social/core/common';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Column, EmptyState, ListRow, LongList, QueryView, SearchField, Sheet } from '../../../ui/index.ts';
import { PersonAvatar, useFriends } from '../../people/index.ts';

export function FriendSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { navigate } = useNavigator();
  const [search, setSearch] = useState('');
  const leaveFor: typeof navigate = (...destination) => {
    onClose();
    navigate(...destination);
  };
  const nobody = (
    <EmptyState title="No friends found" message="You can message someone once you are friends.">
      <Button label="Find buddies" onPress={() => leaveFor('People')} />
    </EmptyState>
  );
  return (
    <Sheet visible title="New message" scroll={false} padded={false} onClose={onClose}>
      <Column padding="lg">
        <SearchField label="Search your friends" value={search} onChange={setSearch} />
      </Column>
      <QueryView query={useFriends()}>
        {(friends) => (
          <LongList
            data={friends.filter(({ displayName }) => foldText(displayName).includes(foldText(search.trim())))}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={nobody}
            renderItem={({ item }) => (
              <ListRow
                title={item.displayName}
                leading={<PersonAvatar person={item} size={40} />}
                onPress={() => leaveFor('MessageTo', { type: 'friend', id: item.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
