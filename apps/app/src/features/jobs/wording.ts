import { JOB_CATEGORIES, JOB_TYPES, type Job, LANGUAGES } from '@scuba-social/core/jobs';
import { formatMoney } from '@scuba-social/core/money';
import { formatWallClock, type Option } from '../../ui/index.ts';

export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const TYPE_OPTIONS = optionsOf(JOB_TYPES);
export const CATEGORY_OPTIONS = optionsOf(JOB_CATEGORIES);
export const LANGUAGE_OPTIONS = optionsOf(LANGUAGES);

/** "€1,200.00 to €1,500.00 a month". */
export function describePay({ payMinMinor, payMaxMinor, payPeriod, currency }: Job): string | undefined {
  const [low, high] = [payMinMinor, payMaxMinor].map((amount) =>
    amount === null ? undefined : formatMoney(amount, currency),
  );
  const period = `${payPeriod === 'hour' ? 'an' : 'a'} ${payPeriod}`;
  if (low === undefined) return high && `Up to ${high} ${period}`;
  return high === undefined || high === low ? `${low} ${period}` : `${low} to ${high} ${period}`;
}

export function describeDates({ startsOn, endsOn }: Job): string | undefined {
  const [start, end] = [startsOn, endsOn].map((day) => (day === null ? undefined : formatWallClock(day)));
  if (start === undefined) return end && `Until ${end}`;
  return end === undefined ? `From ${start}` : `${start} to ${end}`;
}
