import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { useParams, useSetParams } from '../../../navigation/index.ts';
import { Button, EmptyState, IconButton } from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { FriendSheet } from './friend-sheet.tsx';
import { Inbox } from './inbox.tsx';

export function MessagesScreen(): ReactNode {
  const setParams = useSetParams('Messages');
  const [isChoosing, setChoosing] = useState(false);
  const choose = (): void => setChoosing(true);
  return (
    <>
      <Inbox
        selectedId={useParams('Messages').selected}
        onSelect={(selected) => setParams({ selected })}
        actions={<IconButton icon={SquarePen} label="New message" onPress={choose} />}
        empty={
          <EmptyState
            title="No messages yet"
            message="Plan a dive with a friend, or ask a shop about a trip from its page."
          >
            <Button label="Message a friend" variant="primary" onPress={choose} />
          </EmptyState>
        }
      />
      {isChoosing && <FriendSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

export function ShopMessagesScreen(): ReactNode {
  const { operatorId, selected: selectedId } = useParams('ShopMessages');
  const setParams = useSetParams('ShopMessages');
  return (
    <ShopGate operatorId={operatorId} title="Messages">
      {(shop) => (
        <Inbox
          shop={shop}
          selectedId={selectedId}
          onSelect={(selected) => setParams({ selected })}
          empty={
            <EmptyState
              title="No messages yet"
              message="What divers write to the shop arrives here, for the whole team to answer."
            />
          }
        />
      )}
    </ShopGate>
  );
}
