import type { Message } from '@scuba-social/core/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount, useSyncFailure } from '../../../account/index.ts';
import { useOnline } from '../../../platform/network/index.ts';
import { Badge, Button, Column, errorMessage, formatInstant, makeStyles, Row, Text, toast } from '../../../ui/index.ts';
import { FlagButton } from '../../moderation/index.ts';
import { PhotoGallery } from '../../photos/index.ts';
import { messagesModule, type UnsentMessage } from '../sender.ts';
import { AttachmentCard } from './attachment-card.tsx';

type Content = Pick<Message, 'senderId' | 'outgoing' | 'text' | 'photoIds' | 'attachment'>;

function Bubble({
  content,
  beside,
  children,
}: {
  content: Content;
  beside?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { senderId, outgoing, text, photoIds, attachment } = content;
  const styles = useStyles();
  const side = outgoing ? 'flex-end' : 'flex-start';
  return (
    <Column role="article" align={side} style={styles.entry}>
      <Row style={styles.width}>
        <Column gap="xs" align={side} style={styles.content}>
          {photoIds.length > 0 && (
            <View style={styles.photos}>
              <PhotoGallery ownerId={senderId} ids={photoIds} />
            </View>
          )}
          {text !== '' && (
            <View style={[styles.bubble, outgoing ? styles.outgoing : styles.incoming]}>
              <Text selectable color={outgoing ? 'onAccent' : 'text'}>
                {text}
              </Text>
            </View>
          )}
          {attachment && <AttachmentCard attachment={attachment} />}
        </Column>
        {beside}
      </Row>
      {children}
    </Column>
  );
}

interface SentBubbleProps {
  message: Message;
  /** The last of a run by one person, under which the time stands. */
  endsRun: boolean;
  /** For someone who writes for a shop. */
  named: boolean;
  flagging: boolean;
}

export function SentBubble({ message, endsRun, named, flagging }: SentBubbleProps): ReactNode {
  const { id, sender, outgoing, hidden, sentAt } = message;
  const styles = useStyles();
  return (
    <Bubble content={message} beside={flagging && !outgoing && <FlagButton type="message" id={id} />}>
      {hidden && <Badge label="Hidden by a moderator" tone="warning" />}
      {endsRun && (
        <Text variant="caption" color="muted" style={styles.note}>
          {[named && sender?.displayName, formatInstant(sentAt, 'time')].filter(Boolean).join(' · ')}
        </Text>
      )}
    </Bubble>
  );
}

export function UnsentBubble({ message }: { message: UnsentMessage }): ReactNode {
  const styles = useStyles();
  const account = useAccount();
  const sender = account.service(messagesModule);
  const online = useOnline();
  const failure = useSyncFailure(sender.loop);
  const problem = message.refusal ? `Not sent. ${message.refusal}` : online && failure && 'Not sent yet';
  const showFailure = (error: unknown): void => toast(errorMessage(error), { tone: 'danger' });
  return (
    <Bubble content={{ ...message, senderId: account.id, outgoing: true, attachment: null }}>
      <Text variant="caption" color={problem ? 'danger' : 'muted'} role="status" style={styles.note}>
        {problem || (online ? 'Sending…' : 'Sends when you reconnect')}
      </Text>
      {(problem || !online) && (
        <Row>
          <Button
            compact
            variant="dangerGhost"
            label="Delete"
            onPress={() => sender.discard(message).catch(showFailure)}
          />
          {online && (
            <Button
              compact
              variant="ghost"
              label="Retry"
              accessibilityLabel="Retry sending"
              onPress={() => sender.retry(message).catch(showFailure)}
            />
          )}
        </Row>
      )}
    </Bubble>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  entry: { paddingHorizontal: space.lg, paddingTop: space.xs },
  width: { maxWidth: '86%' },
  content: { flexShrink: 1 },
  photos: { width: 260, maxWidth: '100%' },
  bubble: { maxWidth: '100%', paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.card },
  outgoing: { backgroundColor: colors.teal, borderBottomRightRadius: space.xs },
  incoming: { backgroundColor: colors.sunken, borderBottomLeftRadius: space.xs },
  note: { paddingHorizontal: space.xs, paddingTop: 2, paddingBottom: space.sm },
}));
