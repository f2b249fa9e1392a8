import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { Button, EmptyState, isMissing, QueryView, Screen } from '../../ui/index.ts';

/** A job's screen until it has loaded, and when there is none. */
export function JobFallback({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  const { link } = useNavigator();
  return (
    <Screen title="Job">
      {isMissing(query.error) ? (
        <EmptyState icon={SearchX} title="Not found" message="This job has been taken down.">
          <Button label="Browse jobs" {...link('Jobs')} />
        </EmptyState>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
