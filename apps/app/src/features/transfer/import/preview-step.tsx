import { compareByStart } from '@scuba-social/core/logbook';
import { type ReactNode, useMemo, useState } from 'react';
import { useMe } from '../../../session/index.ts';
import {
  Banner,
  Button,
  CheckboxRow,
  counted,
  Figure,
  formatWallClock,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
} from '../../../ui/index.ts';
import { DiveRow, siteLabel, startLabel } from '../../logbook/index.ts';
import { ProgressCard } from '../progress-card.tsx';
import type { Task } from '../use-task.ts';
import { FileReports } from './file-reports.tsx';
import { MergeOffers } from './merge-offers.tsx';
import { type ImportPlan, type IncomingDive, mergeOffers } from './plan.ts';
import type { FileResult, SheetResult } from './read-files.ts';
import type { ImportDecisions } from './save-import.ts';
import { ShortList } from './short-list.tsx';

interface PreviewStepProps {
  results: FileResult[];
  plan: ImportPlan;
  task: Task;
  onMap: (sheet: SheetResult) => void;
  onSave: (decisions: ImportDecisions) => void;
  onCancel: () => void;
}

function spanOf(newestFirst: IncomingDive[]): string | undefined {
  const [last, first] = [newestFirst[0], newestFirst.at(-1)].map((each) => each && formatWallClock(each.dive.startAt));
  return first === last ? first : `${first} to ${last}`;
}

export function PreviewStep({ results, plan, task, onMap, onSave, onCancel }: PreviewStepProps): ReactNode {
  const { divesBeforeLog } = useMe();
  const [keepApart, setKeepApart] = useState<ReadonlySet<string>>(new Set());
  const [keepsNumbers, setKeepsNumbers] = useState(divesBeforeLog === 0);
  const { fresh, drafts, offers } = useMemo(() => {
    const newestFirst = [...plan.incoming].sort((a, b) => compareByStart(b.dive, a.dive));
    return {
      fresh: newestFirst.filter(({ status }) => status === 'new'),
      drafts: newestFirst.filter(({ status }) => status === 'attention'),
      offers: mergeOffers(plan),
    };
  }, [plan]);

  if (task.progress) {
    return (
      <Screen title="Import">
        <ProgressCard progress={task.progress} onCancel={task.cancel} />
      </Screen>
    );
  }

  const isEmpty = plan.incoming.length === 0;
  const failedCount = results.filter(({ status }) => status === 'failed').length;
  const offeredCount = isEmpty || plan.divesBeforeLog === divesBeforeLog ? null : plan.divesBeforeLog;
  const save = (): void =>
    onSave({
      keepApart,
      divesBeforeLog: keepsNumbers && offeredCount ? { before: divesBeforeLog, after: offeredCount } : null,
    });
  const hero = (
    <Row gap="xxl" wrap>
      <Figure size="large" value={fresh.length} label="New" />
      <Figure size="large" value={plan.duplicateCount} label="Duplicates" />
      <Figure
        size="large"
        value={drafts.length}
        label="Need attention"
        color={drafts.length > 0 ? 'warning' : undefined}
      />
    </Row>
  );
  const footer = isEmpty ? (
    <Button label="Choose other files" variant="primary" onPress={onCancel} />
  ) : (
    <Row gap="sm" justify="flex-end">
      <Button label="Cancel" variant="ghost" onPress={onCancel} />
      <Button label={`Import ${counted(plan.incoming.length, 'dive')}`} variant="primary" onPress={save} />
    </Row>
  );
  return (
    <Screen title="What we found" subtitle={spanOf(fresh)} onBack={onCancel} hero={hero} footer={footer}>
      {task.failure && <Banner tone="danger" title="Nothing was imported" message={task.failure} />}
      {failedCount > 0 && !isEmpty && (
        <Banner tone="warning" message={`${counted(failedCount, 'file')} will not be imported. The reason is below.`} />
      )}
      {isEmpty && plan.duplicateCount > 0 && (
        <Banner tone="success" message="Your log already has every one of these dives." />
      )}
      {offeredCount && (
        <ListGroup>
          <CheckboxRow
            inset
            label={`Keep my numbering, from #${offeredCount + 1}`}
            hint={`Counts ${counted(offeredCount, 'dive')} before this log. You can change that in Settings.`}
            value={keepsNumbers}
            onChange={setKeepsNumbers}
          />
        </ListGroup>
      )}
      {offers.length > 0 && <MergeOffers offers={offers} keepApart={keepApart} onChange={setKeepApart} />}
      {drafts.length > 0 && (
        <Section title="Need attention">
          <Text variant="small" color="muted">
            These come in as drafts, outside your numbers and statistics until you have checked them.
          </Text>
          <ShortList
            items={drafts}
            renderItem={({ dive, problems }) => (
              <ListRow key={dive.id} title={`${siteLabel(dive)}, ${startLabel(dive)}`} subtitle={problems.join('\n')} />
            )}
          />
        </Section>
      )}
      <FileReports results={results} onMap={onMap} />
      {fresh.length > 0 && (
        <Section title="New dives">
          <ShortList items={fresh} renderItem={({ dive }) => <DiveRow key={dive.id} dive={dive} />} />
        </Section>
      )}
    </Screen>
  );
}
