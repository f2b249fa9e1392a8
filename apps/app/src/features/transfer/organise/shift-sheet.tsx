import { type ReactNode, useState } from 'react';
import { Banner, NumberField, Row, SegmentedControl, Text } from '../../../ui/index.ts';
import { startLabel } from '../../logbook/index.ts';
import { DAY_S, shiftBy } from './bulk-edits.ts';
import { BulkSheet, type BulkSheetProps } from './bulk-sheet.tsx';

const PARTS = { Days: DAY_S, Hours: 3600, Minutes: 60 };
type Part = keyof typeof PARTS;
const PART_NAMES = Object.keys(PARTS) as Part[];
/** Enough for a computer whose calendar was reset to its year of manufacture. */
const MAX_DIGITS = 5;

const DIRECTIONS = [
  { value: 'earlier', label: 'Earlier' },
  { value: 'later', label: 'Later' },
] as const;

export function ShiftSheet(props: BulkSheetProps): ReactNode {
  const [direction, setDirection] = useState<'earlier' | 'later'>('later');
  const [typed, setTyped] = useState<Record<Part, string>>({ Days: '', Hours: '', Minutes: '' });
  const isWhole = (part: Part): boolean => /^\d*$/.test(typed[part].trim());
  const seconds = PART_NAMES.every(isWhole)
    ? PART_NAMES.reduce((total, part) => total + Number(typed[part]) * PARTS[part], 0)
    : 0;
  const edit = seconds > 0 ? shiftBy(direction === 'later' ? seconds : -seconds) : null;
  const example = props.dives.find(({ timeKnown }) => timeKnown) ?? props.dives[0];
  return (
    <BulkSheet {...props} title="Shift the time" edit={edit}>
      <Text color="muted">For a computer whose clock was wrong, or still on home time.</Text>
      <SegmentedControl label="Move the dives" options={DIRECTIONS} value={direction} onChange={setDirection} />
      <Row gap="md">
        {PART_NAMES.map((part) => (
          <NumberField
            key={part}
            grow
            integer
            label={part}
            placeholder="0"
            maxLength={MAX_DIGITS}
            value={typed[part]}
            error={isWhole(part) ? undefined : 'Enter a whole number.'}
            onChange={(text) => setTyped({ ...typed, [part]: text })}
          />
        ))}
      </Row>
      {edit && example && <Banner message={`${startLabel(example)} becomes ${startLabel(edit(example))}.`} />}
    </BulkSheet>
  );
}
