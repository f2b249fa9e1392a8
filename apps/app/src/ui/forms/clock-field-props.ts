import type { FieldProps } from './field.tsx';

export interface ClockFieldProps extends FieldProps {
  /** 'YYYY-MM-DD' for a date, 'HH:MM' for a time, or '' for none. */
  value: string;
  onChange: (value: string) => void;
  /** The earliest and latest date on offer. */
  min?: string;
  max?: string;
}

export interface ClockInputProps extends ClockFieldProps {
  mode: 'date' | 'time';
}
