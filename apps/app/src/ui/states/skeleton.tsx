import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, Platform } from 'react-native';
import { Column, Row } from '../layout/stack.tsx';
import { useTheme } from '../theme/theme.tsx';
import { useReducedMotion } from '../theme/use-reduced-motion.ts';

const PULSE_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

export function Skeleton({ width = '100%', height = 16, round }: SkeletonProps): ReactNode {
  const { colors, radius } = useTheme();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return pulse.stop;
  }, [opacity, still]);

  const borderRadius = round ? radius.round : radius.control;
  return <Animated.View style={{ width, height, opacity, borderRadius, backgroundColor: colors.sunken }} />;
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="xl" padding="lg">
      {[...Array(count).keys()].map((row) => (
        <Row key={row} gap="md">
          <Skeleton width={44} height={44} />
          <Column grow gap="sm">
            <Skeleton width={row % 2 ? '50%' : '70%'} />
            <Skeleton width="35%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
