import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { OnWater } from '../theme/theme.tsx';
import { palettes, water } from '../theme/tokens.ts';

const SWELLS = ['M0 78C18 66 34 88 56 74S86 52 100 58V100H0Z', 'M0 90C24 80 40 98 64 86S90 72 100 76V100H0Z'];

/** A band of deep water for what matters most. Text and controls inside recolour themselves. */
export function WaterBand({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.band, style]}>
      <View aria-hidden style={styles.swells}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          {SWELLS.map((swell) => (
            <Path key={swell} d={swell} fill={water[1]} opacity={0.14} />
          ))}
        </Svg>
      </View>
      <OnWater>{children}</OnWater>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { overflow: 'hidden', backgroundColor: palettes.onWater.background },
  swells: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
