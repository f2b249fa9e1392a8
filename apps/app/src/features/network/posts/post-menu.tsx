import { POSTS_TOPIC, type Post } from '@scuba-social/core/posts';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { confirm, Menu, type MenuItem } from '../../../ui/index.ts';
import { useFlagItem } from '../../moderation/index.ts';
import { useFriendActions } from '../people/use-friend-actions.ts';
import { useChange } from '../use-change.ts';

export function PostMenu({ post, onDeleted }: { post: Post; onDeleted?: (() => void) | undefined }): ReactNode {
  const { id, author } = post;
  const navigator = useNavigator();
  const change = useChange(POSTS_TOPIC);
  const { blockItem } = useFriendActions(author);
  const noun = post.kind === 'story' ? 'story' : 'post';
  const flagItem = useFlagItem({ type: 'post', id }, noun);

  async function remove(): Promise<void> {
    const question = {
      title: `Delete this ${noun}?`,
      message: 'Its likes and comments go with it.',
      confirmLabel: 'Delete',
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    change.run(() => api.DELETE('/api/posts/{id}', { params: { path: { id } } }).then(onDeleted), 'Deleted');
  }

  const own: MenuItem[] = [
    { label: `Edit ${noun}`, icon: Pencil, onPress: () => navigator.navigate('EditPost', { id }) },
    { label: `Delete ${noun}`, icon: Trash, destructive: true, onPress: remove },
  ];
  return <Menu label="Post actions" items={author.id === useMe().id ? own : [flagItem, blockItem]} />;
}
