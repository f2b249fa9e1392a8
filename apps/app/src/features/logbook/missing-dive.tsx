import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { Button, EmptyState } from '../../ui/index.ts';

export function MissingDive(): ReactNode {
  const navigator = useNavigator();
  return (
    <EmptyState icon={SearchX} title="Dive not found" message="It was deleted, or has not reached this device yet.">
      <Button label="Open my log" {...navigator.link('Log')} />
    </EmptyState>
  );
}
