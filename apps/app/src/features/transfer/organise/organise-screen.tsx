import { type Dive, findOverlappingPairs } from '@scuba-social/core/logbook';
import { type ReactNode, useMemo, useState } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, counted, EmptyState, QueryView, Screen, Tabs } from '../../../ui/index.ts';
import { useAllDives } from '../../logbook/index.ts';
import { BulkActions } from './bulk-actions.tsx';
import { DiveChecklist } from './dive-checklist.tsx';
import { MergeSheet } from './merge-sheet.tsx';
import { OverlapList } from './overlap-list.tsx';

export function OrganiseScreen(): ReactNode {
  const navigator = useNavigator();
  const query = useAllDives();
  const [tab, setTab] = useState<'dives' | 'overlaps'>('dives');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [merging, setMerging] = useState<[Dive, Dive] | null>(null);
  const dives = useMemo(() => query.data?.filter(({ binned }) => !binned).reverse() ?? [], [query.data]);
  const pairs = useMemo(() => findOverlappingPairs(dives).reverse(), [dives]);
  const selected = dives.filter(({ id }) => selectedIds.has(id));
  const showsActions = tab === 'dives' && selected.length > 0;

  return (
    <Screen
      title="Organise"
      subtitle={showsActions ? `${counted(selected.length, 'dive')} selected` : 'Change many dives at once'}
      scroll={dives.length === 0}
      footer={showsActions && <BulkActions dives={selected} onMerge={setMerging} />}
    >
      <QueryView query={query}>
        {() =>
          dives.length === 0 ? (
            <EmptyState
              title="No dives to organise"
              message="Once you have dives, you can change many of them here at once."
            >
              <Button label="Import a logbook" {...navigator.link('Import')} />
            </EmptyState>
          ) : (
            <>
              <Tabs
                label="View"
                value={tab}
                onChange={setTab}
                options={[
                  { value: 'dives', label: 'Dives' },
                  { value: 'overlaps', label: 'Overlaps', count: pairs.length },
                ]}
              />
              {tab === 'dives' ? (
                <DiveChecklist dives={dives} selectedIds={selectedIds} onChange={setSelectedIds} />
              ) : (
                <OverlapList pairs={pairs} onMerge={setMerging} />
              )}
            </>
          )
        }
      </QueryView>
      {merging && <MergeSheet pair={merging} onClose={() => setMerging(null)} />}
    </Screen>
  );
}
