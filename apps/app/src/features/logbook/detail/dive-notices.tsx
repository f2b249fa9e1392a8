import { type Displaced, type Dive, draftProblems, settleDisplaced } from '@scuba-social/core/logbook';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Banner, Button, Card, Row, Text } from '../../../ui/index.ts';
import type { LogEntry } from '../store/dive-queries.ts';
import { SyncNotice } from '../sync-state.tsx';
import { useLogActions } from '../use-log-actions.ts';
import { describeDisplaced } from './displaced-wording.ts';

function DisplacedNotice({ dive, displaced }: { dive: Dive; displaced: Displaced }): ReactNode {
  const actions = useLogActions();
  const { subject, value } = describeDisplaced(dive, displaced, useUnits());
  const settle = (choice: 'restore' | 'dismiss'): void =>
    void actions.change(dive.id, (current) => settleDisplaced(current, displaced, choice));
  return (
    <Card gap="sm">
      <Text variant="strong" color="warning">
        Two devices changed the {subject}
      </Text>
      <Text variant="small" color="muted">
        The later change is shown. The other was:
      </Text>
      <Text selectable>{value}</Text>
      <Row gap="sm" wrap>
        <Button compact label="Use that instead" onPress={() => settle('restore')} />
        <Button compact variant="ghost" label="Keep what is shown" onPress={() => settle('dismiss')} />
      </Row>
    </Card>
  );
}

function DraftNotice({ dive }: { dive: Dive }): ReactNode {
  const navigator = useNavigator();
  const problems = draftProblems(dive, { now: new Date(), units: useUnits() });
  return (
    <Banner
      tone="warning"
      title="Draft"
      message={problems.join(' ') || 'It gets a number and counts in your statistics once you have confirmed it.'}
      action={{ label: 'Review', onPress: () => navigator.navigate('EditDive', { id: dive.id }) }}
    />
  );
}

/** Whatever about the dive needs the diver's attention. */
export function DiveNotices({ entry }: { entry: LogEntry }): ReactNode {
  const { dive } = entry;
  const actions = useLogActions();
  if (dive.binned) {
    return (
      <Banner
        tone="warning"
        message="This dive is in the bin."
        action={{ label: 'Restore', onPress: () => void actions.restore(dive.id) }}
      />
    );
  }
  return (
    <>
      {entry.syncState !== 'synced' && <SyncNotice refusal={entry.syncError} />}
      {dive.draft && <DraftNotice dive={dive} />}
      {dive.displaced.map((displaced) => (
        <DisplacedNotice key={displaced.id} dive={dive} displaced={displaced} />
      ))}
    </>
  );
}
