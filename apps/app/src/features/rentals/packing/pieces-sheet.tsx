import type { RentalSizes } from '@scuba-social/core/bookings';
import { describeGear, GEAR_LABELS, type Gear, isSized, type Loan } from '@scuba-social/core/rentals';
import { type ReactNode, useState } from 'react';
import { Button, ChipGroup, ListGroup, ListRow, Select, Sheet } from '../../../ui/index.ts';
import { SIZE_OPTIONS, TYPE_OPTIONS } from '../options.ts';

interface PiecesSheetProps {
  name: string;
  owed: Gear[];
  out: Loan[];
  busy: boolean;
  onHandOut: (gear: Gear[]) => void;
  onTakeBack: (loan: Loan) => void;
  onClose: () => void;
}

/** For another size, something extra, or one piece coming back before the rest. */
export function PiecesSheet({ name, owed, out, busy, onHandOut, onTakeBack, onClose }: PiecesSheetProps): ReactNode {
  const [types, setTypes] = useState(owed.map(({ type }) => type));
  const [sizes, setSizes] = useState<RentalSizes>(Object.fromEntries(owed.map(({ type, size }) => [type, size])));
  const gear = types.map((type): Gear => ({ type, size: (isSized(type) && sizes[type]) || '' }));
  const isComplete = gear.length > 0 && gear.every(({ type, size }) => !isSized(type) || size !== '');
  return (
    <Sheet
      visible
      title={`Gear for ${name}`}
      onClose={onClose}
      footer={
        <Button
          label="Hand out"
          variant="primary"
          disabled={!isComplete}
          loading={busy}
          onPress={() => onHandOut(gear)}
        />
      }
    >
      {out.length > 0 && (
        <ListGroup>
          {out.map((loan) => (
            <ListRow
              key={loan.id}
              title={describeGear(loan)}
              trailing={
                <Button
                  compact
                  label="Take back"
                  accessibilityLabel={`Take back ${describeGear(loan)}`}
                  onPress={() => onTakeBack(loan)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <ChipGroup label="To hand out" options={TYPE_OPTIONS} value={types} onChange={setTypes} />
      {types.filter(isSized).map((type) => (
        <Select
          key={type}
          label={`${GEAR_LABELS[type]} size`}
          options={SIZE_OPTIONS}
          value={sizes[type]}
          onChange={(size) => setSizes({ ...sizes, [type]: size })}
        />
      ))}
    </Sheet>
  );
}
