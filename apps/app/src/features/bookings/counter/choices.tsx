import type { Participant } from '@scuba-social/core/bookings';
import { COUNTER_METHODS } from '@scuba-social/core/departures';
import { PAYMENT_METHOD_LABELS } from '@scuba-social/core/money';
import type { ReactNode } from 'react';
import { ChipGroup } from '../../../ui/index.ts';

export const COUNTER_METHOD_OPTIONS = COUNTER_METHODS.map((value) => ({ value, label: PAYMENT_METHOD_LABELS[value] }));

interface PeopleChoiceProps {
  people: Participant[];
  value: string[];
  onChange: (ids: string[]) => void;
}

/** Shows nothing where there is only one to choose. */
export function PeopleChoice({ people, ...choice }: PeopleChoiceProps): ReactNode {
  if (people.length < 2) return null;
  const error = choice.value.length === 0 ? 'Choose at least one person.' : undefined;
  return (
    <ChipGroup
      label="For"
      options={people.map(({ id, name }) => ({ value: id, label: name }))}
      error={error}
      {...choice}
    />
  );
}
