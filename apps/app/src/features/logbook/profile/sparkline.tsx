import { sparklineDepths } from '@scuba-social/core/logbook';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { WaterFill } from './water-fill.tsx';

const SIZE = 100;

/** A dive's shape in miniature, from the `sparkline` of its profile. `style` must give it a size. */
export function Sparkline({ sparkline, style }: { sparkline: string; style: StyleProp<ViewStyle> }): ReactNode {
  const depths = sparklineDepths(sparkline);
  const points = depths.map(
    (depth, index) => `L${((index * SIZE) / (depths.length - 1)).toFixed(1)} ${Math.round(depth * SIZE)}`,
  );
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={`-2 -2 ${SIZE + 4} ${SIZE + 4}`} preserveAspectRatio="none">
        <WaterFill line={`M0 0${points.join('')}L${SIZE} 0`} strokeWidth={1} />
      </Svg>
    </View>
  );
}
