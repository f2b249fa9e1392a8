import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import { makeStyles, Row } from '../../../ui/index.ts';

const FRAME_MS = 7000;

interface StoryProgressProps {
  /** A key for each of one person's frames. */
  frames: readonly string[];
  index: number;
  playing: boolean;
  onEnd: () => void;
}

/** A bar for each frame. It is also the clock that ends the current one, so give it that frame's `key`. */
export function StoryProgress({ frames, index, playing, onEnd }: StoryProgressProps): ReactNode {
  const styles = useStyles();
  const [progress] = useState(() => new Animated.Value(0));
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (!playing) return;
    progress.stopAnimation((done) => {
      const timing = { toValue: 1, duration: FRAME_MS * (1 - done), easing: Easing.linear, useNativeDriver: false };
      Animated.timing(progress, timing).start(({ finished }) => finished && end());
    });
    return () => progress.stopAnimation();
  }, [playing, progress]);

  const scaleOf = (at: number): Animated.Value | number => (at === index ? progress : Number(at < index));
  return (
    <Row gap="xs" aria-hidden>
      {frames.map((key, at) => (
        <View key={key} style={styles.track}>
          <Animated.View style={[styles.bar, { transform: [{ scaleX: scaleOf(at) }] }]} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { flex: 1, height: 3, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.line },
  bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.text },
}));
