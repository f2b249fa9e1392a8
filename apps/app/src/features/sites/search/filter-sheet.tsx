import { DIFFICULTIES } from '@scuba-social/core/sites';
import { formatQuantity, type Quantity, roundTo, type Units, unitOf } from '@scuba-social/core/units';
import type { ReactNode } from 'react';
import { useUnits } from '../../../session/index.ts';
import { Button, ChipGroup, counted, type Option, Row, Select, Sheet, SwitchRow } from '../../../ui/index.ts';
import { DIFFICULTY_LABELS } from '../wording.ts';
import { difficultiesParam, NO_FILTERS, numberParam, type SearchParams } from './search-params.ts';

const ANY = 'any';
/** Round numbers in each system. The depths are the limits of common certifications. */
const STEPS = {
  distance: { metric: [10, 25, 50, 100, 250, 500, 1000], imperial: [5, 15, 30, 60, 150, 300, 600] },
  depth: { metric: [5, 12, 18, 30, 40], imperial: [15, 40, 60, 100, 130] },
} satisfies Partial<Record<Quantity, Record<Units, number[]>>>;

export const DIFFICULTY_OPTIONS = DIFFICULTIES.map((value) => ({ value, label: DIFFICULTY_LABELS[value] }));

interface LimitProps {
  label: string;
  quantity: keyof typeof STEPS;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  grow?: boolean;
}

function Limit({ quantity, value, onChange, ...field }: LimitProps): ReactNode {
  const units = useUnits();
  const current = numberParam(value);
  const steps = STEPS[quantity][units].map((step) => roundTo(unitOf(quantity, units).toMetric(step), 2));
  const options: Option[] = [...new Set([...steps, ...(current === undefined ? [] : [current])])]
    .sort((a, b) => a - b)
    .map((metric) => ({ value: String(metric), label: formatQuantity(quantity, metric, units) }));
  return (
    <Select
      {...field}
      options={[{ value: ANY, label: 'Any' }, ...options]}
      value={String(current ?? ANY)}
      onChange={(chosen) => onChange(chosen === ANY ? undefined : chosen)}
    />
  );
}

interface FilterSheetProps {
  params: SearchParams;
  originName: string | undefined;
  matchCount: number;
  onChange: (params: SearchParams) => void;
  onClose: () => void;
}

export function FilterSheet({ params, originName, matchCount, onChange, onClose }: FilterSheetProps): ReactNode {
  const footer = (
    <Row gap="sm">
      <Button label="Clear" variant="ghost" onPress={() => onChange(NO_FILTERS)} />
      <Button label={`Show ${counted(matchCount, 'site')}`} variant="primary" style={{ flex: 1 }} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet visible title="Filters" onClose={onClose} footer={footer}>
      {originName !== undefined && (
        <Limit
          label={`Distance from ${originName}`}
          quantity="distance"
          value={params.radiusKm}
          onChange={(radiusKm) => onChange({ radiusKm })}
        />
      )}
      <Row gap="md">
        <Limit
          grow
          label="Depth from"
          quantity="depth"
          value={params.minDepthM}
          onChange={(minDepthM) => onChange({ minDepthM })}
        />
        <Limit
          grow
          label="Depth to"
          quantity="depth"
          value={params.maxDepthM}
          onChange={(maxDepthM) => onChange({ maxDepthM })}
        />
      </Row>
      <ChipGroup
        label="Difficulty"
        options={DIFFICULTY_OPTIONS}
        value={difficultiesParam(params.difficulty)}
        onChange={(chosen) => onChange({ difficulty: chosen.join() || undefined })}
      />
      <SwitchRow
        label="Include unknowns"
        hint="Sites whose depth or difficulty is not known"
        value={params.unknown === 'yes'}
        onChange={(on) => onChange({ unknown: on ? 'yes' : undefined })}
      />
    </Sheet>
  );
}
