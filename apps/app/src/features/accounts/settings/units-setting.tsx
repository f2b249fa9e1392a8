import { type Units, unitOf } from '@scuba-social/core/units';
import type { ReactNode } from 'react';
import { useUnits } from '../../../session/index.ts';
import { type Option, SegmentedControl } from '../../../ui/index.ts';
import { saveSetting } from './save-setting.ts';

const OPTIONS: Option<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
const EXAMPLES = ['depth', 'temperature', 'pressure', 'weight'] as const;

export function UnitsSetting(): ReactNode {
  const units = useUnits();
  return (
    <SegmentedControl
      label="Units"
      hint={EXAMPLES.map((quantity) => unitOf(quantity, units).symbol).join(', ')}
      options={OPTIONS}
      value={units}
      onChange={(chosen) => saveSetting({ units: chosen })}
    />
  );
}
