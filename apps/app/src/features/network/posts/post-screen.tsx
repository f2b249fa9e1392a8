import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Screen } from '../../../ui/index.ts';
import { CommentsSection } from '../../comments/index.ts';
import { GuardedScreen } from '../guarded-screen.tsx';
import { PostCard } from './post-card.tsx';
import { patchPost, usePost } from './queries.ts';

export function PostScreen(): ReactNode {
  const { id } = useParams('Post');
  const navigator = useNavigator();
  const queries = useQueryClient();
  const query = usePost(id);
  const commentCount = query.data?.commentCount;

  useEffect(() => {
    if (commentCount !== undefined) patchPost(queries, id, { commentCount });
  }, [queries, id, commentCount]);

  return (
    <GuardedScreen query={query} noun="Post">
      {(post) => (
        <Screen title={post.kind === 'story' ? 'Story' : 'Post'}>
          <PostCard whole post={post} onDeleted={navigator.goBack} />
          <CommentsSection parent={{ parentType: 'post', parentId: id }} onChanged={query.refetch} />
        </Screen>
      )}
    </GuardedScreen>
  );
}
