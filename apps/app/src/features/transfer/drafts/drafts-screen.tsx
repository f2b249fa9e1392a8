import { type Dive, findDiveProblems } from '@scuba-social/core/logbook';
import { type ReactNode, useMemo } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Column, counted, EmptyState, LongList, QueryView, Screen, space, Text } from '../../../ui/index.ts';
import { useAllDives } from '../../logbook/index.ts';
import { rulesOf } from '../device.ts';
import { reportFailure } from '../report-failure.ts';
import { useDevice } from '../use-device.ts';
import { useUndoableWrite } from '../use-undoable-write.ts';
import { type Draft, DraftCard } from './draft-card.tsx';

const LIST_STYLE = { padding: space.lg };

export function DraftsScreen(): ReactNode {
  const device = useDevice();
  const navigator = useNavigator();
  const write = useUndoableWrite();
  const query = useAllDives();
  const drafts = useMemo((): Draft[] => {
    const rules = rulesOf(device);
    const dives = query.data?.filter(({ draft, binned }) => draft && !binned) ?? [];
    return dives
      .reverse()
      .map((dive) => ({ dive, faults: findDiveProblems(dive, rules).map(({ message }) => message) }));
  }, [query.data, device]);
  const ready = drafts.filter(({ faults }) => faults.length === 0).map(({ dive }) => dive);

  function change(dives: Dive[], values: Partial<Dive>, message: string): void {
    write(
      dives.map((before) => ({ before, after: { ...before, ...values } })),
      message,
    ).catch(reportFailure);
  }
  const confirm = (dives: Dive[]): void =>
    change(dives, { draft: false }, `${counted(dives.length, 'dive')} added to your log`);

  const confirmAll = ready.length === drafts.length ? 'Confirm all' : `Confirm ${ready.length} of ${drafts.length}`;
  return (
    <Screen
      title="Drafts"
      subtitle={drafts.length > 0 ? `${counted(drafts.length, 'dive')} to check` : undefined}
      scroll={drafts.length === 0}
      footer={
        drafts.length > 1 &&
        ready.length > 0 && <Button label={confirmAll} variant="primary" onPress={() => confirm(ready)} />
      }
    >
      <QueryView query={query}>
        {() =>
          drafts.length === 0 ? (
            <EmptyState
              title="No drafts to check"
              message="Imported dives that need a look wait here until you confirm them."
            >
              <Button label="Open my log" variant="primary" {...navigator.link('Log', {})} />
            </EmptyState>
          ) : (
            <LongList
              data={drafts}
              keyExtractor={({ dive }) => dive.id}
              contentContainerStyle={LIST_STYLE}
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={
                <Text variant="small" color="muted">
                  A draft is private, has no number and stays out of your statistics until you confirm it.
                </Text>
              }
              renderItem={({ item }) => (
                <Column style={{ paddingTop: space.md }}>
                  <DraftCard
                    draft={item}
                    onConfirm={() => confirm([item.dive])}
                    onDelete={() => change([item.dive], { binned: true }, 'Draft moved to the bin')}
                  />
                </Column>
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
