import type { Conversation, Message } from '@scuba-social/core/messages';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { useMe } from '../../../session/index.ts';
import { Button, ListCell, space, Text } from '../../../ui/index.ts';
import type { UnsentMessage } from '../sender.ts';
import { dayHeading, dayOf, isForShop } from '../wording.ts';
import { SentBubble, UnsentBubble } from './bubbles.tsx';
import type { History } from './use-thread.ts';

const RUN_GAP_MS = 10 * 60_000;
/** In screens: from this near to the end, the list follows new messages. */
const FOLLOW_WITHIN = 0.3;

type Entry = Message | UnsentMessage;

function continues(message: Message, next: Message | undefined): boolean {
  return next?.senderId === message.senderId && Date.parse(next.sentAt) - Date.parse(message.sentAt) < RUN_GAP_MS;
}

interface MessageListProps {
  conversation: Conversation;
  history: History;
  flagging: boolean;
}

export function MessageList({ conversation, history: { query, sent, unsent }, flagging }: MessageListProps): ReactNode {
  const list = useRef<FlashListRef<Entry>>(null);
  const myId = useMe().id;
  const lastTypedId = unsent.at(-1)?.requestId;

  useEffect(() => {
    if (lastTypedId) list.current?.scrollToEnd({ animated: false });
  }, [lastTypedId]);

  function loadEarlier(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  function draw(entry: Entry, index: number): ReactElement {
    if (!('id' in entry)) return <UnsentBubble message={entry} />;
    const before = sent[index - 1];
    const fromShop = conversation.shop !== null && entry.outgoing === isForShop(conversation);
    return (
      <View>
        {(before ? dayOf(before.sentAt) !== dayOf(entry.sentAt) : !query.hasNextPage) && (
          <Text variant="overline" color="muted" align="center" style={{ paddingVertical: space.md }}>
            {dayHeading(entry.sentAt)}
          </Text>
        )}
        <SentBubble
          message={entry}
          endsRun={!continues(entry, sent[index + 1])}
          named={fromShop && entry.senderId !== myId}
          flagging={flagging}
        />
      </View>
    );
  }

  return (
    <FlashList<Entry>
      ref={list}
      CellRendererComponent={ListCell}
      data={[...sent, ...unsent]}
      // A message keeps its row when it goes from unsent to sent.
      keyExtractor={(entry) => `${'senderId' in entry ? entry.senderId : myId} ${entry.requestId}`}
      renderItem={({ item, index }) => draw(item, index)}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: FOLLOW_WITHIN,
        animateAutoScrollToBottom: false,
      }}
      onStartReached={loadEarlier}
      onStartReachedThreshold={0.5}
      ListHeaderComponent={
        query.isFetchNextPageError ? (
          <Button variant="ghost" label="Load earlier messages" onPress={() => query.fetchNextPage()} />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      // A page of plain text must still scroll by keyboard.
      {...(Platform.OS === 'web' ? { tabIndex: 0 } : { keyboardDismissMode: 'interactive' })}
    />
  );
}
