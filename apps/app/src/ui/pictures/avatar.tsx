import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, palettes, radius } from '../theme/tokens.ts';
import { seededRandom } from './seeded-random.ts';

const GROUNDS = ['#08707A', '#1769A8', '#1B7347', '#5B4B9E', '#A2452F', '#27507A'];

interface AvatarProps {
  name: string;
  source?: ImageSource | string | null;
  size?: number;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/, 2);
  return words.map((word) => [...word][0]?.toLocaleUpperCase()).join('');
}

/** A person's photo, over their initials for when there is none or it cannot load. The name is said beside it. */
export function Avatar({ name, source, size = 44 }: AvatarProps): ReactNode {
  const backgroundColor = GROUNDS[Math.floor(seededRandom(name)() * GROUNDS.length)];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.42 }]}>
        {initialsOf(name)}
      </Text>
      {source ? <Image source={source} accessibilityLabel={name} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.round },
  initials: { fontFamily: fonts.condensed, color: palettes.onWater.text },
});
