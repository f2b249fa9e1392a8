import { searchWords } from '@scuba-social/core/common';
import type { Dive } from '@scuba-social/core/logbook';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import {
  Button,
  CheckMark,
  Divider,
  EmptyState,
  formatWallClock,
  LongList,
  Row,
  SearchField,
  Touchable,
} from '../../../ui/index.ts';
import { RecordRow } from '../record-row.tsx';
import { sourceOf } from '../wording.ts';

interface DiveChecklistProps {
  dives: Dive[];
  selectedIds: ReadonlySet<string>;
  onChange: (ids: ReadonlySet<string>) => void;
}

/** Finds by what dives that need the same change have in common: a computer, a trip, a site, a tag or a month. */
function useMatches(dives: Dive[], text: string): Dive[] {
  const wanted = searchWords(useDeferredValue(text)).join(' ');
  const isSearching = wanted !== '';
  const index = useMemo(() => {
    if (!isSearching) return [];
    const textsOf = (dive: Dive): unknown[] => [
      dive.siteName,
      dive.trip,
      dive.tags,
      sourceOf(dive),
      formatWallClock(dive.startAt, 'monthYear'),
    ];
    return dives.map((dive) => ` ${searchWords(textsOf(dive).join(' ')).join(' ')}`);
  }, [dives, isSearching]);
  return useMemo(() => {
    const words = wanted.split(' ');
    return isSearching ? dives.filter((_, at) => words.every((word) => index[at]?.includes(` ${word}`))) : dives;
  }, [dives, index, isSearching, wanted]);
}

export function DiveChecklist({ dives, selectedIds, onChange }: DiveChecklistProps): ReactNode {
  const [text, setText] = useState('');
  const shown = useMatches(dives, text);
  const hasAll = selectedIds.size > 0 && shown.every(({ id }) => selectedIds.has(id));

  function toggle(id: string): void {
    const next = new Set(selectedIds);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  return (
    <>
      <Row gap="sm" padding="lg">
        <SearchField grow label="Search dives" value={text} onChange={setText} />
        <Button
          label={hasAll ? 'Select none' : 'Select all'}
          variant="ghost"
          compact
          onPress={() => onChange(new Set(hasAll ? [] : shown.map(({ id }) => id)))}
        />
      </Row>
      <LongList
        data={shown}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No dives match"
            message="Search by site, trip, tag, dive computer or month."
          />
        }
        renderItem={({ item: dive }) => (
          <Touchable role="checkbox" aria-checked={selectedIds.has(dive.id)} onPress={() => toggle(dive.id)}>
            <RecordRow dive={dive} leading={<CheckMark checked={selectedIds.has(dive.id)} />} />
          </Touchable>
        )}
      />
    </>
  );
}
