import { CERTIFICATIONS_TOPIC } from '@scuba-social/core/certifications';
import {
  type Application,
  type ApplicationPreview,
  JOBS_TOPIC,
  type Job,
  type JobFilters,
  type SavedSearch,
} from '@scuba-social/core/jobs';
import { OPERATOR_TOPIC } from '@scuba-social/core/operators';
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useAccountIfSignedIn } from '../../account/index.ts';
import { api, dataOf } from '../../api/index.ts';
import { errorMessage, toast } from '../../ui/index.ts';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
export type Pages<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Options for a query about jobs. It also follows a shop's team, which an applicant can join. */
export function jobsQuery(...key: unknown[]): { queryKey: unknown[]; meta: { live: string[] } } {
  return { queryKey: [JOBS_TOPIC, ...key], meta: { live: [JOBS_TOPIC, OPERATOR_TOPIC] } };
}

export function usePages<Item>(
  key: unknown[],
  fetchPage: (cursor?: string) => Promise<{ data?: Page<Item> }>,
): Pages<Item> {
  return useInfiniteQuery({
    ...jobsQuery(...key),
    queryFn: ({ pageParam }) => dataOf(fetchPage(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function useJobSearch(filters: JobFilters): Pages<Job> {
  return usePages(['board', filters], (cursor) => api.GET('/api/jobs', { params: { query: { ...filters, cursor } } }));
}

export function useJob(id: string): UseQueryResult<Job> {
  return useQuery({
    ...jobsQuery('job', id),
    queryFn: () => dataOf(api.GET('/api/jobs/{id}', { params: { path: { id } } })),
  });
}

/** Null if the user has not applied. */
export function useApplicationFor(jobId: string): UseQueryResult<Application | null> {
  return useQuery({
    ...jobsQuery('application', jobId),
    queryFn: async () =>
      (await dataOf(api.GET('/api/me/job-applications', { params: { query: { jobId } } }))).items[0] ?? null,
    enabled: useAccountIfSignedIn() !== undefined,
  });
}

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  return useQuery({
    ...jobsQuery('searches'),
    queryFn: () => dataOf(api.GET('/api/me/job-searches')),
    enabled: useAccountIfSignedIn() !== undefined,
  });
}

export function useApplicationPreview(): UseQueryResult<ApplicationPreview> {
  return useQuery({
    queryKey: [JOBS_TOPIC, 'preview'],
    queryFn: () => dataOf(api.GET('/api/me/job-profile/preview')),
    meta: { live: [CERTIFICATIONS_TOPIC] },
    staleTime: 0,
  });
}

export function useRefreshJobs(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: [JOBS_TOPIC] });
}

/** A change made by one press. A failure is shown as a toast. */
export function useJobsAction<Input = void>(
  act: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const refresh = useRefreshJobs();
  return useMutation({
    mutationFn: act,
    onSettled: () => refresh(),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
}
