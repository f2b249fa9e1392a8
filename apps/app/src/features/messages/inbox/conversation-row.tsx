import { type Conversation, messagePreview } from '@scuba-social/core/messages';
import type { ReactNode } from 'react';
import { useMe } from '../../../session/index.ts';
import { Avatar, Column, CountBadge, makeStyles, Row, Text, Touchable } from '../../../ui/index.ts';
import { PersonAvatar } from '../../people/index.ts';
import { inboxTime, nameOf, SUBJECT_LABELS } from '../wording.ts';

const AVATAR_SIZE = 48;

function previewOf({ lastMessage }: Conversation, myId: string): string {
  if (!lastMessage) return '';
  const writer = lastMessage.senderId === myId ? 'You' : lastMessage.outgoing && lastMessage.sender?.displayName;
  return (writer ? `${writer}: ` : '') + messagePreview(lastMessage);
}

interface ConversationRowProps {
  conversation: Conversation;
  selected: boolean;
  href: string;
  onPress: () => void;
}

export function ConversationRow({ conversation, selected, ...link }: ConversationRowProps): ReactNode {
  const { person, subject, lastAt, unreadCount } = conversation;
  const styles = useStyles();
  const name = nameOf(conversation);
  const preview = previewOf(conversation, useMe().id);
  const about = subject && `${SUBJECT_LABELS[subject.type]} · ${subject.title}`;
  return (
    <Touchable
      {...link}
      aria-label={[name, unreadCount > 0 && `${unreadCount} unread`, about, preview].filter(Boolean).join(', ')}
      feedback={selected ? 'fade' : 'wash'}
      style={[styles.row, selected && styles.selected]}
    >
      {person ? <PersonAvatar person={person} size={AVATAR_SIZE} /> : <Avatar name={name} size={AVATAR_SIZE} />}
      <Column grow>
        <Row gap="sm" justify="space-between">
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          {lastAt && (
            <Text variant="caption" color="muted" style={styles.time}>
              {inboxTime(lastAt)}
            </Text>
          )}
        </Row>
        {about && (
          <Text variant="caption" color="teal" numberOfLines={1}>
            {about}
          </Text>
        )}
        <Row gap="sm" justify="space-between">
          <Text
            variant={unreadCount > 0 ? 'label' : 'small'}
            color={unreadCount > 0 ? 'text' : 'muted'}
            numberOfLines={1}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.tealTint },
  time: { flexShrink: 0 },
}));
