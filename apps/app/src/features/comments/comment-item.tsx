import type { Comment } from '@scuba-social/core/comments';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { api, mediaSource } from '../../api/index.ts';
import {
  Avatar,
  Badge,
  Column,
  confirm,
  errorMessage,
  formatAge,
  Menu,
  type MenuItem,
  Row,
  Text,
  toast,
} from '../../ui/index.ts';

interface CommentItemProps {
  comment: Comment;
  onDeleted: () => Promise<unknown>;
}

export function CommentItem({ comment, onDeleted }: CommentItemProps): ReactNode {
  const { id, authorId, authorName, authorAvatarId, text, hidden, mayDelete, createdAt } = comment;
  const deletion = useMutation({
    mutationFn: () => api.DELETE('/api/comments/{id}', { params: { path: { id } } }).then(onDeleted),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });

  async function remove(): Promise<void> {
    if (await confirm({ title: 'Delete this comment?', confirmLabel: 'Delete', destructive: true })) deletion.mutate();
  }

  const actions: MenuItem[] = [];
  if (mayDelete) actions.push({ label: 'Delete comment', icon: Trash, destructive: true, onPress: remove });
  return (
    <Row role="article" gap="md" align="flex-start">
      <Avatar name={authorName} source={authorAvatarId && mediaSource(authorId, authorAvatarId)} size={36} />
      <Column grow>
        <Row gap="sm" align="baseline" wrap>
          <Text variant="label">{authorName}</Text>
          <Text variant="caption" color="muted">
            {formatAge(createdAt)}
          </Text>
        </Row>
        <Text selectable>{text}</Text>
        {hidden && <Badge label="Hidden by a moderator" tone="warning" />}
      </Column>
      {actions.length > 0 && <Menu label={`Comment by ${authorName}`} items={actions} />}
    </Row>
  );
}
