import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback } from 'react';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  Column,
  counted,
  IconButton,
  Screen,
  SkeletonRows,
  SplitView,
  space,
  useIsWide,
} from '../../../ui/index.ts';
import { DiveView } from '../detail/dive-view.tsx';
import { useLogPages, useLogSummary } from '../queries.ts';
import { SyncNotice } from '../sync-state.tsx';
import { EmptyLog, NoMatches } from './empty-log.tsx';
import { LogFilters } from './log-filters.tsx';
import { LogList } from './log-list.tsx';
import { LogMenu } from './log-menu.tsx';
import { LogTotals } from './log-totals.tsx';
import { useLogFilter } from './use-log-filter.ts';

export function LogScreen(): ReactNode {
  const navigator = useNavigator();
  const wide = useIsWide();
  const { selected } = useParams('Log');
  const setParams = useSetParams('Log');
  const filters = useLogFilter();
  const summary = useLogSummary().data;
  const newestId = useLogPages(filters.filter).data?.pages[0]?.[0]?.dive.id;
  const hasDives = summary !== undefined && summary.diveCount > 0;
  const shownId = wide ? (selected ?? newestId) : undefined;

  const open = useCallback(
    (id: string) => (wide ? setParams({ selected: id }) : navigator.navigate('Dive', { id })),
    [wide, setParams, navigator],
  );
  const whenEmpty =
    hasDives && filters.isFiltered ? (
      <NoMatches onClear={filters.clear} />
    ) : (
      <EmptyLog hasSynced={summary?.hasSynced ?? false} />
    );

  const list = (
    <Screen
      title="Log"
      scroll={false}
      hero={hasDives && <LogTotals {...summary} />}
      floating={hasDives && <Button label="Log a dive" variant="primary" icon={Plus} {...navigator.link('NewDive')} />}
      actions={
        <>
          <IconButton icon={ChartColumn} label="Statistics" {...navigator.link('Statistics')} />
          <LogMenu />
        </>
      }
    >
      <LogList
        filter={filters.filter}
        selectedId={shownId}
        hrefOf={(id) => navigator.link('Dive', { id }).href}
        onOpen={open}
        empty={summary ? whenEmpty : <SkeletonRows />}
        header={
          <Column gap="md" style={{ paddingHorizontal: space.lg, paddingTop: space.lg }}>
            <SyncNotice />
            {summary && summary.draftCount > 0 && (
              <Banner
                message={`${counted(summary.draftCount, 'draft')} to check`}
                action={{ label: 'Review', onPress: () => navigator.navigate('Drafts') }}
              />
            )}
            {hasDives && <LogFilters {...filters} />}
          </Column>
        }
      />
    </Screen>
  );
  if (summary && !hasDives) return list;
  const detail = shownId && <DiveView key={shownId} id={shownId} onGone={() => setParams({ selected: undefined })} />;
  return <SplitView list={list} detail={detail} listWidth={420} />;
}
