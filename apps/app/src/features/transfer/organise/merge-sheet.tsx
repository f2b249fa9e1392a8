import type { Dive } from '@scuba-social/core/logbook';
import { type ReactNode, useState } from 'react';
import { useUnits } from '../../../session/index.ts';
import { Card, RadioList, Section, Text } from '../../../ui/index.ts';
import { siteLabel } from '../../logbook/index.ts';
import { rulesOf } from '../device.ts';
import { mergeRecords } from '../merge-records.ts';
import { RecordRow } from '../record-row.tsx';
import { useDevice } from '../use-device.ts';
import { useUndoableWrite } from '../use-undoable-write.ts';
import { sourceOf, summaryOf } from '../wording.ts';
import { ChangeSheet } from './change-sheet.tsx';

export function MergeSheet({ pair: [first, second], onClose }: { pair: [Dive, Dive]; onClose: () => void }): ReactNode {
  const units = useUnits();
  const device = useDevice();
  const write = useUndoableWrite();
  // A stamp stays only with the record that leads.
  const leader = [first, second].find((dive) => dive.stamp) ?? (first.draft && !second.draft ? second : first);
  const [keptId, setKeptId] = useState(leader.id);
  const [kept, other] = keptId === first.id ? [first, second] : [second, first];
  const merged = mergeRecords(kept, other, rulesOf(device));
  // The other goes to the bin first, so that its origins are never in the log twice.
  const edit = [
    { before: other, after: { ...other, binned: true } },
    { before: kept, after: merged },
  ];
  const options = [first, second].map((dive) => ({
    value: dive.id,
    label: `${siteLabel(dive)} (${sourceOf(dive)})`,
    description: summaryOf(dive, units),
  }));
  return (
    <ChangeSheet
      title="Merge two records"
      actionLabel="Merge into one dive"
      onApply={() => write(edit, 'Merged into one dive')}
      onClose={onClose}
    >
      <Text color="muted">
        Choose the record that leads. The other fills its gaps, adds its notes, photos and buddies, and moves to the
        bin.
      </Text>
      <Card padding="none">
        <RadioList label="The record that leads" options={options} value={keptId} onChange={setKeptId} />
      </Card>
      <Section title="The merged dive">
        <Card padding="none">
          <RecordRow dive={merged} />
        </Card>
      </Section>
    </ChangeSheet>
  );
}
