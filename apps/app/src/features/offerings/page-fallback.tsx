import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { Button, EmptyState, isMissing, QueryView, Screen } from '../../ui/index.ts';

/** The page of an offering or a shop until it has loaded, and when there is none. */
export function PageFallback({ title, query }: { title: string; query: UseQueryResult<unknown, unknown> }): ReactNode {
  const { link } = useNavigator();
  return (
    <Screen title={title}>
      {isMissing(query.error) ? (
        <EmptyState icon={SearchX} title="Not found" message="It is not published, or has been taken down.">
          <Button label="Browse trips and courses" {...link('Offerings')} />
        </EmptyState>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
