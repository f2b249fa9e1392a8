import { type OfferingSearch, shiftDay } from '@scuba-social/core/offerings';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { Button, Chip, DateField, formatWallClock, Row, Sheet, Text, wallClockOf } from '../../ui/index.ts';

type Days = Pick<OfferingSearch, 'from' | 'to'>;

interface DatesFilterProps {
  value: Days;
  onChange: (days: Days) => void;
}

const SPANS = [
  { label: 'Today', first: 0, last: 0 },
  { label: 'Tomorrow', first: 1, last: 1 },
  { label: 'Next 7 days', first: 0, last: 6 },
  { label: 'Next 30 days', first: 0, last: 29 },
];

function describeDays({ from, to }: Days): string {
  const [first, last] = [from, to].map((day) => day && formatWallClock(day, 'dayMonth'));
  if (first && last) return from === to ? first : `${first} – ${last}`;
  if (first) return `From ${first}`;
  return last ? `Until ${last}` : 'Any date';
}

function DatesSheet({ value, onChange, onClose }: DatesFilterProps & { onClose: () => void }): ReactNode {
  const [from, setFrom] = useState(value.from ?? '');
  const [to, setTo] = useState(value.to ?? '');
  const today = wallClockOf(new Date()).slice(0, 10);
  const reversed = to !== '' && to < from;

  function choose(first: string, last: string): void {
    onChange({ from: first || undefined, to: last || undefined });
    onClose();
  }

  return (
    <Sheet
      visible
      title="When"
      onClose={onClose}
      footer={<Button label="Show results" variant="primary" disabled={reversed} onPress={() => choose(from, to)} />}
    >
      <Row wrap style={{ columnGap: 8 }}>
        <Chip label="Any date" onPress={() => choose('', '')} />
        {SPANS.map(({ label, first, last }) => (
          <Chip key={label} label={label} onPress={() => choose(shiftDay(today, first), shiftDay(today, last))} />
        ))}
      </Row>
      <Row gap="md">
        <DateField grow label="From" min={today} value={from} onChange={setFrom} />
        <DateField
          grow
          label="Until"
          min={from || today}
          value={to}
          onChange={setTo}
          error={reversed ? 'This is before the first day.' : undefined}
        />
      </Row>
      <Text variant="small" color="muted">
        Only dates with a free seat count.
      </Text>
    </Sheet>
  );
}

export function DatesFilter(props: DatesFilterProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { from, to } = props.value;
  return (
    <>
      <Chip
        icon={CalendarDays}
        label={describeDays(props.value)}
        selected={Boolean(from ?? to)}
        onPress={() => setOpen(true)}
      />
      {open && <DatesSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
