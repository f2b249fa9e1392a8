import { type ReactNode, useId, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { composeScene, SCENE_HEIGHT, SCENE_WIDTH } from './seascape-scene.ts';

interface SeascapeProps {
  /** The same seed always gives the same reef, so pass the id of the thing that has no photo. */
  seed: string;
  /** Must give it a size. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Seascape({ seed, style, children }: SeascapeProps): ReactNode {
  const scene = useMemo(() => composeScene(seed), [seed]);
  const gradientId = useId();
  const [surface, middle, floor] = scene.water;
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={surface} />
              <Stop offset={0.5} stopColor={middle} />
              <Stop offset={1} stopColor={floor} />
            </LinearGradient>
          </Defs>
          <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
          <Path d={scene.rays} fill="white" opacity={0.08} />
          <Path d={scene.fish} fill={floor} opacity={0.7} />
          <Path d={scene.farReef} fill={floor} opacity={0.45} />
          <Path d={scene.corals} stroke={scene.coralColor} strokeWidth={4} strokeLinecap="round" fill="none" />
          <Path d={scene.nearReef} fill={floor} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
