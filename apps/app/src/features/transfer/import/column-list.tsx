import {
  type ColumnMapping,
  FIELD_NAMES,
  FIELDS,
  type Field,
  UNITS,
  type Unit,
  unitsOf,
} from '@scuba-social/dive-io/spreadsheet';
import { type ReactNode, useState } from 'react';
import {
  Badge,
  Button,
  ListGroup,
  ListRow,
  type Option,
  Section,
  SegmentedControl,
  Select,
  Sheet,
  Text,
} from '../../../ui/index.ts';

const NOT_IMPORTED = 'Not imported';
const FIELD_OPTIONS: Option<Field | 'none'>[] = [
  { value: 'none', label: NOT_IMPORTED },
  ...FIELD_NAMES.map((field) => ({ value: field, label: FIELDS[field].label })),
];

function meaningOf({ field, tank, unit }: ColumnMapping): string {
  if (!field) return NOT_IMPORTED;
  const name = FIELDS[field].perTank && tank > 0 ? `${FIELDS[field].label} ${tank + 1}` : FIELDS[field].label;
  return unit ? `${name} · ${UNITS[unit].label}` : name;
}

interface ColumnListProps {
  columns: ColumnMapping[];
  onChange: (index: number, change: { field?: Field | null; unit?: Unit }) => void;
}

/** The columns that hold anything, each with what it was taken for. */
export function ColumnList({ columns, onChange }: ColumnListProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const close = (): void => setOpenIndex(null);
  const open = openIndex === null ? undefined : columns[openIndex];
  const quantity = open?.field && FIELDS[open.field].quantity;
  const filled = [...columns.entries()].filter(([, { examples }]) => examples.length > 0);
  return (
    <Section title="Columns">
      <ListGroup>
        {filled.map(([index, column]) => (
          <ListRow
            key={index}
            title={column.header}
            subtitle={column.examples[0]}
            aria-label={`${column.header}: ${meaningOf(column)}`}
            trailing={<Badge label={meaningOf(column)} tone={column.field ? 'info' : 'neutral'} />}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </ListGroup>
      <Text variant="small" color="muted">
        Choose a column to change what it holds, or its unit.
      </Text>
      {open && openIndex !== null && (
        <Sheet visible title={open.header} onClose={close} footer={<Button label="Done" onPress={close} />}>
          <Text color="muted">{open.examples.join('  ·  ')}</Text>
          <Select
            label="This column holds"
            options={FIELD_OPTIONS}
            value={open.field ?? 'none'}
            onChange={(field) => onChange(openIndex, { field: field === 'none' ? null : field })}
          />
          {quantity && (
            <SegmentedControl
              label="Unit"
              hint="A cell that names its own unit keeps it."
              options={unitsOf(quantity).map((unit) => ({ value: unit, label: UNITS[unit].label }))}
              value={open.unit}
              onChange={(unit) => onChange(openIndex, { unit })}
            />
          )}
        </Sheet>
      )}
    </Section>
  );
}
