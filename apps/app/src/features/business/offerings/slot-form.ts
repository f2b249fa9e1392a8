import { zodResolver } from '@hookform/resolvers/zod';
import { dayIn, type Schedule, type Slot, scheduleSchema, shiftDay, wallClockIn } from '@scuba-social/core/offerings';
import { parseTypedNumber } from '@scuba-social/core/units';
import { type UseFormReturn, useForm } from 'react-hook-form';
import * as z from 'zod';

export interface TypedSchedule {
  /** `YYYY-MM-DDTHH:MM`, with either half blank until it is picked. */
  start: string;
  end: string;
  capacity: string;
  repeats: boolean;
  repeat: { weekdays: string[]; until: string };
}

export type SlotForm = UseFormReturn<TypedSchedule, unknown, Schedule>;

export const typedScheduleSchema = z
  .custom<TypedSchedule>()
  .transform(
    ({ start, end, capacity, repeats, repeat }): z.input<typeof scheduleSchema> => ({
      start: `${start}:00`,
      end: `${end}:00`,
      capacity: parseTypedNumber(capacity) ?? Number.NaN,
      repeat: repeats ? { weekdays: repeat.weekdays.map(Number), until: repeat.until } : null,
    }),
  )
  .pipe(scheduleSchema);

const ONCE = { repeats: false, repeat: { weekdays: [], until: '' } };

/** The slot's own times and capacity, moved by some days. */
export function typedSlot({ startAt, endAt, timeZone, capacity }: Slot, daysLater = 0): TypedSchedule {
  const typed = (instant: string): string => {
    const wallClock = wallClockIn(new Date(instant), timeZone);
    return shiftDay(wallClock.slice(0, 10), daysLater) + wallClock.slice(10, 16);
  };
  return { start: typed(startAt), end: typed(endAt), capacity: String(capacity), ...ONCE };
}

/** A week after the last date, or else tomorrow morning. */
export function nextSlot(last: Slot | undefined, timeZone: string): TypedSchedule {
  if (last) return typedSlot(last, 7);
  const tomorrow = shiftDay(dayIn(new Date(), timeZone), 1);
  return { start: `${tomorrow}T09:00`, end: `${tomorrow}T13:00`, capacity: '8', ...ONCE };
}

export function useSlotForm(defaultValues: TypedSchedule): SlotForm {
  return useForm({ resolver: zodResolver(typedScheduleSchema), defaultValues });
}
