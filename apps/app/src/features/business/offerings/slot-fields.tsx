import { daySchema, daysBetween, expandSchedule, shiftDay, weekdayOf } from '@scuba-social/core/offerings';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  counted,
  DateField,
  FormChipGroup,
  FormDateField,
  FormNumberField,
  formatWallClock,
  Row,
  SwitchRow,
  Text,
  TimeField,
} from '../../../ui/index.ts';
import { type SlotForm, typedScheduleSchema } from './slot-form.ts';

const A_SUNDAY = '2023-01-01';
const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
  value: String(weekday),
  label: formatWallClock(shiftDay(A_SUNDAY, weekday), 'weekday'),
}));
const DEFAULT_REPEAT_DAYS = 12 * 7;

const isDay = (text: string): boolean => daySchema.safeParse(text).success;

function halvesOf(typed: string): [day: string, time: string] {
  const [day = '', time = ''] = typed.split('T');
  return [day, time];
}

export function SlotFields({ form: { control }, booked = 0 }: { form: SlotForm; booked?: number }): ReactNode {
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const [startDay, startTime] = halvesOf(start.field.value);
  const [endDay, endTime] = halvesOf(end.field.value);

  /** The last day follows the first, so that a course keeps its length. */
  function moveTo(day: string): void {
    start.field.onChange(`${day}T${startTime}`);
    const length = isDay(startDay) && isDay(endDay) ? daysBetween(startDay, endDay) : 0;
    if (isDay(day)) end.field.onChange(`${shiftDay(day, length)}T${endTime}`);
  }

  return (
    <>
      <Row gap="md">
        <DateField grow label="First day" value={startDay} onChange={moveTo} error={start.fieldState.error?.message} />
        <TimeField
          grow
          label="Starts at"
          value={startTime}
          onChange={(time) => start.field.onChange(`${startDay}T${time}`)}
        />
      </Row>
      <Row gap="md">
        <DateField
          grow
          label="Last day"
          min={startDay}
          value={endDay}
          onChange={(day) => end.field.onChange(`${day}T${endTime}`)}
          error={end.fieldState.error?.message}
        />
        <TimeField grow label="Ends at" value={endTime} onChange={(time) => end.field.onChange(`${endDay}T${time}`)} />
      </Row>
      <FormNumberField
        integer
        control={control}
        name="capacity"
        label="Seats"
        hint={booked > 0 ? `${booked} already taken.` : undefined}
      />
    </>
  );
}

export function RepeatFields({
  form: { control, getValues, setValue },
  timeZone,
}: {
  form: SlotForm;
  timeZone: string;
}): ReactNode {
  const typed = useWatch({ control });
  const schedule = typedScheduleSchema.safeParse(typed).data;

  function setRepeats(repeats: boolean): void {
    const [day] = halvesOf(getValues('start'));
    if (isDay(day)) {
      setValue('repeat', {
        weekdays: [String(weekdayOf(`${day}T00:00:00`))],
        until: shiftDay(day, DEFAULT_REPEAT_DAYS),
      });
    }
    setValue('repeats', repeats);
  }

  return (
    <>
      <SwitchRow label="Repeat weekly" value={Boolean(typed.repeats)} onChange={setRepeats} />
      {typed.repeats && (
        <>
          <FormChipGroup control={control} name="repeat.weekdays" label="On" options={WEEKDAY_OPTIONS} />
          <FormDateField control={control} name="repeat.until" label="Until" />
          {schedule && (
            <Text variant="small" color="muted">
              {`${counted(expandSchedule(schedule, timeZone).length, 'date')}, at the same local time when the clocks change.`}
            </Text>
          )}
        </>
      )}
    </>
  );
}
