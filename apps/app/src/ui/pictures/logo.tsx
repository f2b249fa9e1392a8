import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme.tsx';
import { LOGO } from './logo-shapes.ts';

export function Logo({ size = 40 }: { size?: number }): ReactNode {
  const { colors, water } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="8 6 84 84">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={water[0]} />
            <Stop offset={1} stopColor={water[1]} />
          </LinearGradient>
        </Defs>
        <Path d={LOGO.profile} fill={`url(#${gradientId})`} />
        <Path d={LOGO.surface} stroke={colors.text} strokeWidth={4} strokeLinecap="round" />
        <Circle {...LOGO.sun} fill={colors.coral} />
      </Svg>
    </View>
  );
}
