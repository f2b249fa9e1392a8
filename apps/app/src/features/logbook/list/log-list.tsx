import { compareByStart } from '@scuba-social/core/logbook';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { formatWallClock, makeStyles, PagedList, Text } from '../../../ui/index.ts';
import { useDiveNumber, useLogPages } from '../queries.ts';
import type { LogEntry, LogFilter } from '../store/dive-queries.ts';
import { SyncBadge, useSyncState } from '../sync-state.tsx';
import { DiveRow } from './dive-row.tsx';

interface Line {
  entry: LogEntry;
  startsMonth: boolean;
}

const monthOf = (entry: LogEntry | undefined): string | undefined => entry?.dive.startAt.slice(0, 7);
const linesOfPage = (lines: Line[]): Line[] => lines;

function toLines(pages: LogEntry[][]): Line[] {
  const entries = pages.flat().sort((a, b) => compareByStart(b.dive, a.dive));
  return entries.map((entry, index) => ({ entry, startsMonth: monthOf(entry) !== monthOf(entries[index - 1]) }));
}

interface LogLineProps extends Line {
  selected: boolean;
  href: string;
  onOpen: (id: string) => void;
}

const LogLine = memo(function LogLine({ entry, startsMonth, selected, href, onOpen }: LogLineProps): ReactNode {
  const styles = useStyles();
  const number = useDiveNumber(entry);
  const marks = <SyncBadge quiet state={useSyncState(entry)} />;
  return (
    <>
      {startsMonth && (
        <Text variant="overline" color="muted" heading={2} style={styles.month}>
          {formatWallClock(entry.dive.startAt, 'monthYear')}
        </Text>
      )}
      <DiveRow
        dive={entry.dive}
        number={number}
        marks={marks}
        selected={selected}
        href={href}
        onPress={() => onOpen(entry.dive.id)}
      />
    </>
  );
});

interface LogListProps {
  filter: LogFilter;
  selectedId: string | undefined;
  hrefOf: (id: string) => string;
  onOpen: (id: string) => void;
  header: ReactElement;
  empty: ReactElement;
}

export function LogList({ filter, selectedId, hrefOf, onOpen, header, empty }: LogListProps): ReactNode {
  const styles = useStyles();
  const query = useLogPages(filter);
  const pages = query.data?.pages;
  const data = useMemo(() => pages && { pages: [toLines(pages)] }, [pages]);
  return (
    <PagedList
      query={{ ...query, data }}
      itemsOf={linesOfPage}
      keyOf={({ entry }) => entry.dive.id}
      renderItem={(line) => (
        <LogLine
          {...line}
          selected={line.entry.dive.id === selectedId}
          href={hrefOf(line.entry.dive.id)}
          onOpen={onOpen}
        />
      )}
      ListHeaderComponent={header}
      empty={empty}
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  // Room for the floating button.
  list: { paddingBottom: 88 },
  month: { paddingHorizontal: space.lg, paddingTop: space.lg },
}));
