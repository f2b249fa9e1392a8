import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useNavigator } from '../../../navigation/index.ts';
import { Icon, makeStyles, Text, Touchable } from '../../../ui/index.ts';
import { PersonAvatar } from '../../people/index.ts';
import { type Reel, reelLabel, useReels } from './reels.ts';
import { StoryViewer } from './story-viewer.tsx';

const AVATAR_SIZE = 54;

/** Someone's picture in a ring, which is lit until their stories have been seen. */
export function StoryRing({ reel, size = AVATAR_SIZE }: { reel: Reel; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, reel.firstUnseen >= 0 && styles.lit]}>
      <PersonAvatar person={reel.author} size={size} />
    </View>
  );
}

export function StoryRail(): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const { reels } = useReels();
  const [opened, setOpened] = useState<Reel[] | null>(null);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.rail}>
      <Touchable feedback="fade" style={styles.item} {...navigator.link('NewPost', { kind: 'story' })}>
        <View style={[styles.ring, styles.plain]}>
          <View style={styles.add}>
            <Icon icon={Plus} color="teal" size={24} />
          </View>
        </View>
        <Text variant="caption">Add story</Text>
      </Touchable>
      {reels.map((reel, index) => (
        <Touchable
          key={reel.author.id}
          aria-label={reelLabel(reel)}
          feedback="fade"
          style={styles.item}
          onPress={() => setOpened(reels.slice(index))}
        >
          <StoryRing reel={reel} />
          <Text variant="caption" numberOfLines={1}>
            {reel.author.displayName.split(' ')[0]}
          </Text>
        </Touchable>
      ))}
      {opened && <StoryViewer reels={opened} onClose={() => setOpened(null)} />}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  rail: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  item: { width: 72, alignItems: 'center', gap: space.xs, borderRadius: radius.control },
  ring: { padding: 2, borderWidth: 3, borderColor: colors.line, borderRadius: radius.round },
  lit: { borderColor: colors.teal },
  plain: { borderColor: 'transparent', backgroundColor: colors.tealTint },
  add: { width: AVATAR_SIZE, height: AVATAR_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
