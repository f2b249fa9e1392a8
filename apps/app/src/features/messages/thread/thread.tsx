import { AppError } from '@scuba-social/core/errors';
import type { Conversation } from '@scuba-social/core/messages';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useAccount, useSyncFailure } from '../../../account/index.ts';
import { $api } from '../../../api/index.ts';
import { useIsFocused, useNavigator } from '../../../navigation/index.ts';
import { useOnline } from '../../../platform/network/index.ts';
import {
  Banner,
  Column,
  EmptyState,
  isMissing,
  Menu,
  type MenuItem,
  QueryView,
  Screen,
  Text,
} from '../../../ui/index.ts';
import { messagesModule } from '../sender.ts';
import { messagesMeta } from '../unread.ts';
import { isForShop, nameOf, UNAVAILABLE } from '../wording.ts';
import { WithBookingAside } from './booking-aside.tsx';
import { Composer } from './composer.tsx';
import { MessageList } from './message-list.tsx';
import { SubjectLink } from './subject-link.tsx';
import { useHistory, useMarkRead } from './use-thread.ts';

const isRefusal = (error: unknown): error is AppError =>
  isMissing(error) || (error instanceof AppError && error.code === 'not_allowed');

export function ThreadFallback({ query }: { query: UseQueryResult<unknown, unknown> }): ReactNode {
  const { error } = query;
  return (
    <Screen title="Conversation">
      {isRefusal(error) ? (
        <EmptyState
          icon={MessageCircle}
          title="This conversation is not available"
          message={error.code === 'not_allowed' ? error.message : undefined}
        />
      ) : (
        <QueryView query={query} errorTitle={UNAVAILABLE}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}

function ThreadMenu({
  conversation: { person, shop },
  onFlag,
}: {
  conversation: Conversation;
  onFlag: () => void;
}): ReactNode {
  const { navigate } = useNavigator();
  const items: MenuItem[] = [{ label: 'Flag a message', icon: Flag, onPress: onFlag }];
  if (person)
    items.unshift({ label: 'View profile', icon: CircleUser, onPress: () => navigate('Person', { id: person.id }) });
  else if (shop) items.unshift({ label: 'View shop', icon: Store, onPress: () => navigate('Shop', { id: shop.id }) });
  return <Menu label="Conversation actions" items={items} />;
}

function greetingFor({ shop, subject }: Conversation): string {
  if (!shop) return 'Say hello, or plan your next dive.';
  return subject?.type === 'job'
    ? `The owner of ${shop.name} reads this.`
    : `Everyone who works at ${shop.name} can read and answer.`;
}

function OpenThread({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, shop, canSend } = conversation;
  const history = useHistory(id);
  const { query, sent, unsent } = history;
  const [flagging, setFlagging] = useState(false);
  const { loop } = useAccount().service(messagesModule);
  const sendFailure = useSyncFailure(loop);
  const online = useOnline();
  // In a browser the rows of a covered screen have no height, and the list would load the whole history to fill itself.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  useMarkRead(id, history.fetchedUpTo);

  const isCutOff = query.data && (!online || query.isRefetchError || (sendFailure !== null && unsent.length > 0));
  const retry = { label: 'Retry', onPress: () => Promise.all([query.refetch(), loop.request()]) };
  const footer = canSend ? (
    <Composer conversationId={id} />
  ) : (
    <Text variant="small" color="muted" align="center">
      {shop ? 'This conversation is closed.' : 'You are no longer friends, so this conversation is closed.'}
    </Text>
  );
  return (
    <Screen
      title={nameOf(conversation)}
      subtitle={isForShop(conversation) ? `Answering as ${shop?.name}` : undefined}
      scroll={false}
      actions={<ThreadMenu conversation={conversation} onFlag={() => setFlagging(true)} />}
      footer={footer}
    >
      <SubjectLink conversation={conversation} />
      {(isCutOff || flagging) && (
        <Column gap="sm" padding="sm">
          {isCutOff && (
            <Banner
              tone="warning"
              icon={CloudOff}
              title={UNAVAILABLE}
              message="What you write is sent when the server can be reached."
              action={online ? retry : undefined}
            />
          )}
          {flagging && (
            <Banner
              icon={Flag}
              message="Choose the message. A moderator sees only that one."
              action={{ label: 'Done', onPress: () => setFlagging(false) }}
            />
          )}
        </Column>
      )}
      <QueryView query={query} errorTitle={UNAVAILABLE}>
        {() =>
          sent.length + unsent.length === 0 ? (
            <EmptyState icon={MessageCircle} title="No messages yet" message={greetingFor(conversation)} />
          ) : (
            !isCovered && <MessageList conversation={conversation} history={history} flagging={flagging} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function Thread({ id }: { id: string }): ReactNode {
  const query = $api.useQuery(
    'get',
    '/api/conversations/{id}',
    { params: { path: { id } } },
    { meta: messagesMeta, staleTime: 0 },
  );
  return query.data && !isRefusal(query.error) ? (
    <WithBookingAside conversation={query.data}>
      <OpenThread conversation={query.data} />
    </WithBookingAside>
  ) : (
    <ThreadFallback query={query} />
  );
}
