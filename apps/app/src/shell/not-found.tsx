import type { ReactNode } from 'react';
import type { Route } from '../navigation/define-routes.ts';
import { useNavigator } from '../navigation/index.ts';
import { Button, EmptyState, Screen } from '../ui/index.ts';

function NotFoundScreen(): ReactNode {
  const { openPath } = useNavigator();
  return (
    <Screen title="Not found">
      <EmptyState title="Nothing down here" message="The link may be mistyped, or the page may have gone.">
        <Button label="Back to the surface" variant="primary" onPress={() => openPath('/')} />
      </EmptyState>
    </Screen>
  );
}

export const notFoundRoute: Route = {
  name: 'NotFound',
  path: 'not-found',
  access: 'anyone',
  load: async () => NotFoundScreen,
};
