import { BIN_DAYS } from '@scuba-social/core/logbook';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button, Column, confirm, EmptyState, PagedList, Row, Screen, space, Text } from '../../../ui/index.ts';
import { useLogbook, useLogPages, useLogSummary } from '../queries.ts';
import type { LogEntry } from '../store/dive-queries.ts';
import { type LogActions, useLogActions } from '../use-log-actions.ts';
import { diveCountLabel, siteLabel } from '../wording.ts';
import { DiveRow } from './dive-row.tsx';

const DAY_MS = 86_400_000;

const entriesOf = (page: LogEntry[]): LogEntry[] => page;

async function confirmPurge(actions: LogActions, ids: readonly string[]): Promise<void> {
  const title = `Delete ${diveCountLabel(ids.length)} for good?`;
  const message = 'Profiles and photos go too, on all your devices. This cannot be undone.';
  if (await confirm({ title, message, confirmLabel: 'Delete for good', destructive: true })) await actions.purge(ids);
}

function BinnedDive({ entry: { dive, binnedAt } }: { entry: LogEntry }): ReactNode {
  const actions = useLogActions();
  const daysLeft = Math.max(1, BIN_DAYS - (binnedAt ? Math.floor((Date.now() - Date.parse(binnedAt)) / DAY_MS) : 0));
  const site = siteLabel(dive);
  return (
    <Column>
      <DiveRow dive={dive} />
      <Row gap="sm" style={{ paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.xs }}>
        <Text variant="small" color="muted" style={{ flex: 1 }}>
          {daysLeft === 1 ? '1 day left' : `${daysLeft} days left`}
        </Text>
        <Button
          compact
          variant="ghost"
          icon={Undo}
          label="Restore"
          accessibilityLabel={`Restore ${site}`}
          onPress={() => void actions.restore(dive.id)}
        />
        <Button
          compact
          variant="dangerGhost"
          label="Delete"
          accessibilityLabel={`Delete ${site}`}
          onPress={() => void confirmPurge(actions, [dive.id])}
        />
      </Row>
    </Column>
  );
}

export function BinScreen(): ReactNode {
  const logbook = useLogbook();
  const actions = useLogActions();
  const binCount = useLogSummary().data?.binCount ?? 0;

  async function emptyBin(): Promise<void> {
    const entries = await logbook.list({ shelf: 'bin' }, { limit: binCount });
    await confirmPurge(
      actions,
      entries.map(({ dive }) => dive.id),
    );
  }

  return (
    <Screen
      title="Bin"
      scroll={false}
      actions={
        binCount > 0 && <Button compact variant="dangerGhost" label="Empty bin" onPress={() => void emptyBin()} />
      }
    >
      <PagedList
        query={useLogPages({ shelf: 'bin' })}
        itemsOf={entriesOf}
        keyOf={({ dive }) => dive.id}
        renderItem={(entry) => <BinnedDive entry={entry} />}
        empty={
          <EmptyState
            icon={Trash}
            title="The bin is empty"
            message={`A deleted dive waits here for ${BIN_DAYS} days.`}
          />
        }
      />
    </Screen>
  );
}
