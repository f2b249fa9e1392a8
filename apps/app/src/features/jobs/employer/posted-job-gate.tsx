import type { PostedJob } from '@scuba-social/core/jobs';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { JobFallback } from '../job-fallback.tsx';
import { jobsQuery } from '../queries.ts';

interface PostedJobGateProps {
  operatorId: string;
  id: string;
  /** Returns a whole `Screen`. */
  children: (job: PostedJob) => ReactNode;
}

export function PostedJobGate({ children, ...path }: PostedJobGateProps): ReactNode {
  const query = useQuery({
    ...jobsQuery('posted', path),
    queryFn: () => dataOf(api.GET('/api/operators/{operatorId}/jobs/{id}', { params: { path } })),
  });
  return query.data ? children(query.data) : <JobFallback query={query} />;
}
