import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens.ts';
import { Text } from './text.tsx';

const SIZES = {
  small: { value: 'title', unit: 'caption' },
  medium: { value: 'display', unit: 'small' },
  large: { value: 'readout', unit: 'body' },
} as const;

interface FigureProps {
  value: string | number;
  unit?: string;
  label?: string;
  size?: keyof typeof SIZES;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** An instrument's read-out: a large number, a small unit, and what it measures. */
export function Figure({ value, unit, label, size = 'medium', color, align }: FigureProps): ReactNode {
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'group',
        'aria-label': label,
        accessibilityValue: { text: `${value} ${unit ?? ''}` },
      })}
    >
      <Text variant={SIZES[size].value} color={color} align={align} tabular maxFontSizeMultiplier={1.5}>
        {typeof value === 'number' ? value.toLocaleString() : value}
        {unit ? <Text variant={SIZES[size].unit} color="muted">{` ${unit}`}</Text> : null}
      </Text>
      {label ? (
        <Text variant="caption" color="muted" align={align}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}
