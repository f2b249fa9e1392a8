import { dayIn, type Slot } from '@scuba-social/core/offerings';
import { Fragment, type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button, Card, Divider, formatWallClock, Tabs } from '../../ui/index.ts';

const FIRST_SHOWN = 5;

const monthOf = ({ startAt, timeZone }: Slot): string => dayIn(new Date(startAt), timeZone).slice(0, 7);

interface SlotsByMonthProps {
  /** In order, and at least one. */
  slots: readonly Slot[];
  /** Its month opens first, with it in view. */
  openOn?: Slot | undefined;
  role?: ViewProps['role'];
  renderSlot: (slot: Slot) => ReactNode;
}

export function SlotsByMonth({ slots, openOn, role, renderSlot }: SlotsByMonthProps): ReactNode {
  const [chosenMonth, setMonth] = useState(openOn && monthOf(openOn));
  const [expanded, setExpanded] = useState(false);
  const months = slots.length > FIRST_SHOWN ? [...new Set(slots.map(monthOf))] : [];
  const month = months.find((other) => other === chosenMonth) ?? months[0];
  const inMonth = month ? slots.filter((slot) => monthOf(slot) === month) : slots;
  const reach = Math.max(FIRST_SHOWN, inMonth.findIndex(({ id }) => id === openOn?.id) + 1);
  const shown = expanded ? inMonth : inMonth.slice(0, reach);
  return (
    <Card padding="none">
      {month && (
        <Tabs
          label="Month"
          options={months.map((value) => ({ value, label: formatWallClock(value, 'monthYear') }))}
          value={month}
          onChange={setMonth}
        />
      )}
      <View role={role} aria-label={role && 'Dates'}>
        {shown.map((slot, index) => (
          <Fragment key={slot.id}>
            {index > 0 && <Divider />}
            {renderSlot(slot)}
          </Fragment>
        ))}
      </View>
      {shown.length < inMonth.length && (
        <>
          <Divider />
          <Button
            variant="ghost"
            label={`Show ${inMonth.length - shown.length} more`}
            onPress={() => setExpanded(true)}
          />
        </>
      )}
    </Card>
  );
}
