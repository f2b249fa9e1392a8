import { PEOPLE_TOPIC } from '@scuba-social/core/people';
import { REPORTS_TOPIC, type Report } from '@scuba-social/core/reports';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, dataOf } from '../../api/index.ts';
import { errorMessage, toast } from '../../ui/index.ts';

export const REPORTS_KEY = ['reports'];
export const REPORT_TOPICS = [REPORTS_TOPIC, PEOPLE_TOPIC];

export function useReport(id: string): UseQueryResult<Report> {
  return useQuery({
    queryKey: [...REPORTS_KEY, 'one', id],
    queryFn: () => dataOf(api.GET('/api/reports/{id}', { params: { path: { id } } })),
    meta: { live: REPORT_TOPICS, offline: true },
  });
}

export function useRefreshReports(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: REPORTS_KEY });
}

/** A one-tap change. A refusal refreshes too, since it mostly means that the report has changed. */
export function useReportChange(change: () => Promise<unknown>): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: change,
    onSettled: useRefreshReports(),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
}
