import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState } from './empty-state.tsx';
import { ErrorState } from './error-state.tsx';
import { SkeletonRows } from './skeleton.tsx';

/** The part of a TanStack query's result that decides what to show. */
export interface QueryLike<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => unknown;
}

interface QueryFallbackProps<Data> {
  query: QueryLike<Data>;
  skeleton?: ReactNode;
  /** The heading when it cannot be loaded, such as "Messages unavailable". */
  errorTitle?: string;
}

/** What stands in for data that has not arrived. */
export function QueryFallback<Data>({ query, skeleton, errorTitle }: QueryFallbackProps<Data>): ReactNode {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState icon={CloudOff} title={errorTitle ?? 'No signal'} message="This will load when you reconnect." />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} title={errorTitle} onRetry={() => query.refetch()} />;
  }
  return skeleton ?? <SkeletonRows />;
}

/** Shows a query's data as soon as there is any, even stale, and until then its loading, offline or error state. */
export function QueryView<Data>(props: QueryFallbackProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  const { children, ...fallback } = props;
  return props.query.data === undefined ? <QueryFallback {...fallback} /> : children(props.query.data);
}
