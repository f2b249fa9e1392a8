import type { ReactNode } from 'react';
import type { ClockFieldProps } from './clock-field-props.ts';
import { ClockInput } from './clock-input';

export function DateField(props: ClockFieldProps): ReactNode {
  return <ClockInput {...props} mode="date" />;
}

export function TimeField(props: Omit<ClockFieldProps, 'min' | 'max'>): ReactNode {
  return <ClockInput {...props} mode="time" />;
}
