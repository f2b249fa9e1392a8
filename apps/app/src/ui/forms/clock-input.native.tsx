import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../basics/button.tsx';
import { formatWallClock, wallClockOf } from '../dates.ts';
import { Sheet } from '../overlays/sheet.tsx';
import { useTheme } from '../theme/theme.tsx';
import type { ClockInputProps } from './clock-field-props.ts';
import { PickerField } from './picker-field.tsx';

// A date is held at noon and a time on a fixed winter day, clear of any change to summer time.
const MODES = {
  date: { toWallClock: (value: string) => `${value}T12:00`, read: (date: Date) => wallClockOf(date).slice(0, 10) },
  time: { toWallClock: (value: string) => `2001-01-15T${value}`, read: (date: Date) => wallClockOf(date).slice(11) },
};

export function ClockInput({ mode, value, onChange, min, max, ...field }: ClockInputProps): ReactNode {
  const { colors } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const { toWallClock, read } = MODES[mode];
  const limits = {
    minimumDate: min ? new Date(`${min}T00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59`) : undefined,
  };

  function open(): void {
    const start = value ? new Date(toWallClock(value)) : new Date();
    if (Platform.OS === 'ios') setDraft(start);
    else
      DateTimePickerAndroid.open({ mode, value: start, ...limits, onValueChange: (_, date) => onChange(read(date)) });
  }

  function finish(): void {
    if (draft) onChange(read(draft));
    setDraft(null);
  }

  return (
    <>
      <PickerField {...field} text={value && formatWallClock(toWallClock(value), mode)} onPress={open} />
      <Sheet
        visible={draft !== null}
        title={field.label}
        onClose={() => setDraft(null)}
        footer={<Button label="Done" variant="primary" onPress={finish} />}
      >
        {draft && (
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            {...limits}
            accentColor={colors.teal}
            onValueChange={(_, date) => setDraft(date)}
            style={{ alignSelf: 'center' }}
          />
        )}
      </Sheet>
    </>
  );
}
