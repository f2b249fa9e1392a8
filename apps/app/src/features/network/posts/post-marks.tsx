import type { Post } from '@scuba-social/core/posts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { counted, errorMessage, IconButton, Row, space, Text, toast } from '../../../ui/index.ts';
import { patchPost, refreshSaved } from './queries.ts';

type Mark = 'like' | 'save';

function marked(post: Post, mark: Mark, on: boolean): Partial<Post> {
  if (mark === 'save') return { saved: on };
  return { liked: on, likeCount: post.likeCount - Number(post.liked) + Number(on) };
}

/** Shows the change at once, and takes it back if the server does not. Requests for one post go out in order. */
function useMark(post: Post, mark: Mark): (on: boolean) => void {
  const queries = useQueryClient();
  const request = { params: { path: { id: post.id } } };
  const { mutate } = useMutation({
    scope: { id: post.id },
    mutationFn: (on: boolean) =>
      on ? api.PUT(`/api/posts/{id}/${mark}`, request) : api.DELETE(`/api/posts/{id}/${mark}`, request),
    onMutate: (on) => patchPost(queries, post.id, marked(post, mark, on)),
    onError(error, on) {
      patchPost(queries, post.id, marked(post, mark, !on));
      toast(errorMessage(error), { tone: 'danger' });
    },
    onSettled: () => refreshSaved(queries),
  });
  return mutate;
}

function Count({ count, noun }: { count: number; noun: string }): ReactNode {
  return (
    <Text variant="label" color="muted" tabular style={{ marginLeft: -space.xs, minWidth: space.xl }}>
      {count > 0 ? counted(count, noun) : ''}
    </Text>
  );
}

export function PostMarks({ post }: { post: Post }): ReactNode {
  const { id, liked, saved } = post;
  const navigator = useNavigator();
  const [setLiked, setSaved] = [useMark(post, 'like'), useMark(post, 'save')];
  return (
    <Row justify="space-between">
      <Row grow wrap>
        <IconButton
          icon={Heart}
          label="Like"
          color={liked ? 'coral' : 'muted'}
          selected={liked}
          onPress={() => setLiked(!liked)}
        />
        <Count count={post.likeCount} noun="like" />
        <IconButton icon={MessageCircle} label="Comments" color="muted" {...navigator.link('Post', { id })} />
        <Count count={post.commentCount} noun="comment" />
      </Row>
      <IconButton
        icon={Bookmark}
        label="Save"
        color={saved ? 'teal' : 'muted'}
        selected={saved}
        onPress={() => setSaved(!saved)}
      />
    </Row>
  );
}
