import type { UseQueryResult } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { Button, EmptyState, isMissing, QueryView, Screen } from '../../ui/index.ts';

interface GuardedScreenProps<Data> {
  query: UseQueryResult<Data, unknown>;
  /** What it shows: "Post", "Dive". */
  noun: string;
  /** Draws the whole screen. */
  children: (data: Data) => ReactNode;
}

/** A screen for something that the viewer can lose sight of at any moment. A refusal also takes down what was cached. */
export function GuardedScreen<Data>({ query, noun, children }: GuardedScreenProps<Data>): ReactNode {
  const navigator = useNavigator();
  const isGone = isMissing(query.error);
  if (query.data !== undefined && !isGone) return children(query.data);
  return (
    <Screen title={noun}>
      {isGone ? (
        <EmptyState icon={EyeOff} title={`${noun} not available`} message="It is gone, or is not shared with you.">
          <Button label="Go to the feed" {...navigator.link('Network')} />
        </EmptyState>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
