import { STORY_HOURS } from '@scuba-social/core/posts';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  Column,
  EmptyState,
  formatAge,
  LongList,
  makeStyles,
  QueryView,
  Row,
  Text,
  Touchable,
  useIsWide,
} from '../../../ui/index.ts';
import { PostCover } from '../posts/post-tile.tsx';
import { type Reel, reelLabel, useReels } from './reels.ts';
import { StoryRing } from './story-rail.tsx';
import { StoryViewer } from './story-viewer.tsx';

function ReelCard({ reel, onPress }: { reel: Reel; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const latest = reel.stories.at(-1);
  if (!latest) return null;
  return (
    <Touchable aria-label={reelLabel(reel)} feedback="fade" style={styles.card} onPress={onPress}>
      <View style={styles.cover}>
        <PostCover post={latest} />
      </View>
      <Row gap="sm" padding="sm">
        <StoryRing reel={reel} size={30} />
        <Column grow>
          <Text variant="label" numberOfLines={1}>
            {reel.author.displayName}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {formatAge(latest.createdAt)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

export function StoryGrid(): ReactNode {
  const styles = useStyles();
  const { query, reels } = useReels();
  const [opened, setOpened] = useState<Reel[] | null>(null);
  const columns = useIsWide() ? 3 : 2;
  return (
    <QueryView query={query}>
      {() => (
        <>
          <LongList
            data={reels}
            numColumns={columns}
            keyExtractor={(reel) => reel.author.id}
            renderItem={({ item, index }) => <ReelCard reel={item} onPress={() => setOpened(reels.slice(index))} />}
            contentContainerStyle={styles.grid}
            ListEmptyComponent={
              <EmptyState
                title="No stories today"
                message={`Show a moment from your day. It is gone after ${STORY_HOURS} hours.`}
              />
            }
          />
          {opened && <StoryViewer reels={opened} onClose={() => setOpened(null)} />}
        </>
      )}
    </QueryView>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  grid: { padding: space.sm, paddingBottom: 96 },
  card: {
    margin: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  cover: { aspectRatio: 4 / 5 },
}));
