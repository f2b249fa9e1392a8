import type { FeedFilter } from '@scuba-social/core/posts';
import { useQueryClient } from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, makeStyles, PagedList } from '../../../ui/index.ts';
import { PostCard } from './post-card.tsx';
import { PostTile } from './post-tile.tsx';
import { showLatest, useFeed, useHasNewPosts } from './queries.ts';

interface FeedProps {
  filter: FeedFilter;
  /** Tiles in place of cards. */
  grid?: boolean;
  header?: ReactNode;
  empty: ReactElement;
}

/** Posts, newest first. Newer ones wait behind a control that floats over the list. */
export function Feed({ filter, grid = false, header, empty }: FeedProps): ReactNode {
  const styles = useStyles();
  const queries = useQueryClient();
  const feed = useFeed(filter);
  const hasNewPosts = useHasNewPosts(filter, feed.data);
  const refresh = (): void => void showLatest(queries);
  return (
    <View style={styles.fill}>
      <PagedList
        key={JSON.stringify(filter)}
        query={feed}
        itemsOf={(page) => page.items}
        keyOf={(post) => post.id}
        renderItem={(post) =>
          grid ? (
            <PostTile post={post} />
          ) : (
            <View style={styles.card}>
              <PostCard key={post.id} post={post} />
            </View>
          )
        }
        numColumns={grid ? 3 : 1}
        ItemSeparatorComponent={null}
        ListHeaderComponent={<View style={!header && !grid && styles.gap}>{header || null}</View>}
        contentContainerStyle={styles.list}
        refreshing={false}
        onRefresh={refresh}
        empty={empty}
      />
      <View role="status" style={styles.news}>
        {hasNewPosts && <Chip selected icon={ArrowUp} label="New posts" onPress={refresh} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  list: { paddingBottom: 96 },
  gap: { height: space.md },
  card: { paddingHorizontal: space.md, paddingBottom: space.md },
  news: { position: 'absolute', top: space.sm, alignSelf: 'center' },
}));
