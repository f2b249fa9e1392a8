import type { Post } from '@scuba-social/core/posts';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Photo } from '../../../account/index.ts';
import { useIsFocused } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import {
  Column,
  formatAge,
  IconButton,
  makeStyles,
  OverlayHost,
  Row,
  Text,
  Touchable,
  useReducedMotion,
  WaterBand,
} from '../../../ui/index.ts';
import { FlagButton } from '../../moderation/index.ts';
import { PersonRow } from '../../people/index.ts';
import { DiveCard } from '../dives/dive-card.tsx';
import { PostMarks } from '../posts/post-marks.tsx';
import { useStories } from '../posts/queries.ts';
import { type Reel, useMarkSeen } from './reels.ts';
import { StoryProgress } from './story-progress.tsx';

interface Frame {
  key: string;
  story: Post;
  photoId: string | undefined;
}

/** One for each photo, or one for a story that has none. */
function framesOf(story: Post): Frame[] {
  const photoIds = story.photoIds.length > 0 ? story.photoIds : [undefined];
  return photoIds.map((photoId) => ({ key: `${story.id} ${photoId}`, story, photoId }));
}

function FrameView({ frame: { story, photoId } }: { frame: Frame }): ReactNode {
  return (
    <Column grow gap="md" justify="center">
      {photoId && (
        <Photo
          ownerId={story.authorId}
          id={photoId}
          label={`Photo by ${story.author.displayName}`}
          fit="contain"
          style={{ flex: 1 }}
        />
      )}
      <Column gap="lg" padding="lg">
        {story.text !== '' && (
          <Text variant={photoId ? 'body' : 'title'} align="center">
            {story.text}
          </Text>
        )}
        {story.dive && !photoId && <DiveCard dive={story.dive} />}
        {story.siteName && (
          <Text variant="label" color="teal" align="center">
            {story.siteName}
          </Text>
        )}
      </Column>
    </Column>
  );
}

/** Plays the reels over the whole screen, in the order they had when it opened, from the first story not yet seen. */
export function StoryViewer({ reels, onClose }: { reels: readonly Reel[]; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const myId = useMe().id;
  const markSeen = useMarkSeen();
  const latest = new Map(useStories().data?.map((story) => [story.id, story]));
  const frames = reels.flatMap((reel) => reel.stories.flatMap(({ id }) => latest.get(id) ?? [])).flatMap(framesOf);
  const firstUnseen = reels[0]?.stories[reels[0].firstUnseen];
  const [index, setIndex] = useState(
    Math.max(
      0,
      frames.findIndex(({ story }) => story.id === firstUnseen?.id),
    ),
  );
  const [chosePause, setPaused] = useState<boolean>();
  const prefersStill = useReducedMotion();
  const paused = chosePause ?? prefersStill;
  const frame = frames[index];
  const storyId = frame?.story.id;

  useEffect(() => {
    if (storyId) void markSeen(storyId);
  }, [storyId, markSeen]);
  useEffect(() => {
    if (!storyId) onClose();
  }, [storyId, onClose]);

  if (!frame || !focused) return null;
  const { story } = frame;
  const ownKeys = frames.filter((other) => other.story.authorId === story.authorId).map(({ key }) => key);
  const next = (): void => setIndex(index + 1);
  return (
    <Modal visible aria-label="Stories" statusBarTranslucent onRequestClose={onClose}>
      <WaterBand style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.stage}>
          <Column gap="sm" padding="md">
            <StoryProgress
              key={frame.key}
              frames={ownKeys}
              index={ownKeys.indexOf(frame.key)}
              playing={!paused}
              onEnd={next}
            />
            <PersonRow person={story.author} detail={formatAge(story.createdAt)}>
              <Row>
                {story.authorId !== myId && <FlagButton type="post" id={story.id} />}
                <IconButton
                  icon={paused ? Play : Pause}
                  label={paused ? 'Play' : 'Pause'}
                  onPress={() => setPaused(!paused)}
                />
                <IconButton icon={X} label="Close" onPress={onClose} />
              </Row>
            </PersonRow>
          </Column>
          <Column grow>
            <FrameView frame={frame} />
            <Row align="stretch" style={StyleSheet.absoluteFill}>
              <Touchable
                aria-label="Previous story"
                feedback="fade"
                style={styles.back}
                onPress={() => setIndex(Math.max(0, index - 1))}
              />
              <Touchable aria-label="Next story" feedback="fade" style={styles.forward} onPress={next} />
            </Row>
          </Column>
          <Column padding="sm">
            <PostMarks key={story.id} post={story} />
          </Column>
        </View>
      </WaterBand>
      <OverlayHost />
    </Modal>
  );
}

const useStyles = makeStyles(() => ({
  viewer: { flex: 1, alignItems: 'center' },
  stage: { flex: 1, width: '100%', maxWidth: 640 },
  back: { flex: 1 },
  forward: { flex: 2 },
}));
