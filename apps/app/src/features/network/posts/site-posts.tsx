import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Row, radius, Section } from '../../../ui/index.ts';
import { PostTile } from './post-tile.tsx';
import { useFeed } from './queries.ts';

const SHOWN = 3;

/** A site's latest public posts, where it has any. */
export function SitePosts({ siteId }: { siteId: string }): ReactNode {
  const navigator = useNavigator();
  const posts = useFeed({ feed: 'explore', siteId }).data?.pages[0]?.items.slice(0, SHOWN) ?? [];
  if (posts.length === 0) return null;
  const seeAll = navigator.link('Network', { tab: 'explore', site: siteId });
  return (
    <Section title="Posts" action={<Button compact variant="ghost" label="See all posts" {...seeAll} />}>
      <Row style={{ overflow: 'hidden', borderRadius: radius.card }}>
        {posts.map((post) => (
          <View key={post.id} style={{ width: `${100 / SHOWN}%` }}>
            <PostTile post={post} />
          </View>
        ))}
      </Row>
    </Section>
  );
}
