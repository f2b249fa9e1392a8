import { type Job, type JobFilters, jobFiltersSchema } from '@scuba-social/core/jobs';
import type { ReactNode } from 'react';
import { useAccountIfSignedIn } from '../../../account/index.ts';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Button,
  EmptyState,
  PagedList,
  Row,
  Screen,
  SplitView,
  space,
  Tabs,
  Text,
  useIsWide,
} from '../../../ui/index.ts';
import { type Pages, useJobSearch } from '../queries.ts';
import { ApplicationList } from '../seeker/application-list.tsx';
import { SavedSearchList } from '../seeker/saved-search-list.tsx';
import { FilterBar } from './filter-bar.tsx';
import { JobRow } from './job-row.tsx';
import { JobView } from './job-screen.tsx';
import { SaveSearchButton } from './save-search-button.tsx';

const VIEWS = [
  { value: 'board', label: 'Find jobs' },
  { value: 'applications', label: 'Applications' },
  { value: 'searches', label: 'Saved searches' },
] as const;

const FILTERS = jobFiltersSchema.keyof().options;
const NO_FILTERS = Object.fromEntries(FILTERS.map((filter) => [filter, undefined]));

/** A filter that the URL has garbled is left out, and the others still apply. */
function readFilters(params: Record<string, unknown>): JobFilters {
  const read = FILTERS.map((filter) => [filter, jobFiltersSchema.shape[filter].safeParse(params[filter]).data]);
  return Object.fromEntries(read.filter(([, value]) => value));
}

function Board({ filters, query, shownId }: { filters: JobFilters; query: Pages<Job>; shownId?: string }): ReactNode {
  const { link } = useNavigator();
  const setParams = useSetParams('Jobs');
  const isFiltered = Object.keys(filters).length > 0;

  const empty = isFiltered ? (
    <EmptyState title="No job matches" message="Save this search, and you will be told when one is posted.">
      <Button label="Clear the search" onPress={() => setParams(NO_FILTERS)} />
    </EmptyState>
  ) : (
    <EmptyState
      title="No jobs just now"
      message="Dive shops post them here. Save this search to hear of the next one."
    />
  );

  return (
    <>
      <FilterBar filters={filters} onChange={(changes) => setParams({ ...changes, selected: undefined })} />
      <Row justify="space-between" style={{ paddingLeft: space.lg, paddingRight: space.xs }}>
        <Text variant="overline" color="muted">
          Newest first
        </Text>
        <SaveSearchButton filters={filters} />
      </Row>
      <PagedList
        query={query}
        itemsOf={(page) => page.items}
        keyOf={({ id }) => id}
        extraData={shownId}
        empty={empty}
        renderItem={(job) => (
          <JobRow
            job={job}
            selected={job.id === shownId}
            {...link('Job', { id: job.id })}
            {...(shownId && { onPress: () => setParams({ selected: job.id }) })}
          />
        )}
      />
    </>
  );
}

export function JobsScreen(): ReactNode {
  const params = useParams('Jobs');
  const setParams = useSetParams('Jobs');
  const { link } = useNavigator();
  const wide = useIsWide();
  const isSignedIn = useAccountIfSignedIn() !== undefined;
  const view = VIEWS.find(({ value }) => isSignedIn && value === params.view)?.value ?? 'board';
  const filters = readFilters(params);
  const query = useJobSearch(filters);
  const firstId = view === 'board' ? query.data?.pages[0]?.items[0]?.id : undefined;
  const shownId = wide ? (params.selected ?? firstId) : undefined;
  const show = (next: string, search: JobFilters = filters): void =>
    setParams({ ...NO_FILTERS, ...search, view: next === 'board' ? undefined : next, selected: undefined });

  const list = (
    <Screen
      title="Jobs"
      scroll={false}
      actions={<Button label="My job profile" variant="ghost" compact {...link('JobProfile')} />}
    >
      {isSignedIn && <Tabs label="Jobs" options={VIEWS} value={view} onChange={(next) => show(next)} />}
      {view === 'board' && <Board filters={filters} query={query} shownId={shownId} />}
      {view === 'applications' && (
        <ApplicationList
          onBrowse={() => show('board')}
          onSelect={wide ? (selected) => setParams({ selected }) : undefined}
        />
      )}
      {view === 'searches' && <SavedSearchList onOpen={(search) => show('board', search)} />}
    </Screen>
  );
  const nothing = (
    <Screen title="Jobs" header={false}>
      <EmptyState title="Work where you dive" message="Choose a job to read about it here." />
    </Screen>
  );
  return <SplitView listWidth={440} list={list} detail={shownId ? <JobView key={shownId} id={shownId} /> : nothing} />;
}
