import type { Comment } from '@scuba-social/core/comments';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { api } from '../../api/index.ts';
import { useMe } from '../../session/index.ts';
import {
  Badge,
  Column,
  confirm,
  errorMessage,
  formatAge,
  Menu,
  type MenuItem,
  space,
  Text,
  toast,
} from '../../ui/index.ts';
import { useFlagItem } from '../moderation/index.ts';
import { PersonRow } from '../people/index.ts';

const AVATAR_SIZE = 32;

interface CommentItemProps {
  comment: Comment;
  onDeleted: () => Promise<unknown>;
}

export function CommentItem({ comment, onDeleted }: CommentItemProps): ReactNode {
  const { id, author, text, hidden, mayDelete, createdAt } = comment;
  const deletion = useMutation({
    mutationFn: () => api.DELETE('/api/comments/{id}', { params: { path: { id } } }).then(onDeleted),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });

  async function remove(): Promise<void> {
    if (await confirm({ title: 'Delete this comment?', confirmLabel: 'Delete', destructive: true })) deletion.mutate();
  }

  const flagItem = useFlagItem({ type: 'comment', id });
  const actions: MenuItem[] = author.id === useMe().id ? [] : [flagItem];
  if (mayDelete) actions.push({ label: 'Delete comment', icon: Trash, destructive: true, onPress: remove });
  return (
    <Column role="article">
      <PersonRow person={author} detail={formatAge(createdAt)} avatarSize={AVATAR_SIZE}>
        {actions.length > 0 && <Menu label={`Comment by ${author.displayName}`} items={actions} />}
      </PersonRow>
      <Column gap="xs" style={{ paddingLeft: AVATAR_SIZE + space.md }}>
        <Text selectable>{text}</Text>
        {hidden && <Badge label="Hidden by a moderator" tone="warning" />}
      </Column>
    </Column>
  );
}
