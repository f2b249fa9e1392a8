import { AppError } from '@scuba-social/core/errors';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useMe } from '../session/index.ts';
import { reportCrash } from '../telemetry/index.ts';
import { ErrorState, Screen } from '../ui/index.ts';
import type { DeviceModule } from './account.ts';
import { type AccountScope, openScope } from './scope.ts';

export const ScopeContext = createContext<AccountScope | null>(null);

interface AccountProviderProps {
  modules: readonly DeviceModule[];
  children: ReactNode;
}

/** Opens the signed-in account's store before showing its screens. Mount it anew for each account. */
export function AccountProvider({ modules, children }: AccountProviderProps): ReactNode {
  const { id } = useMe();
  const [scope, setScope] = useState<AccountScope>();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    if (failure) return;
    const opening = openScope(id, modules).catch((error: Error) => {
      reportCrash(error);
      setFailure(error);
      return undefined;
    });
    void opening.then(setScope);
    return () => void opening.then((opened) => opened?.close());
  }, [id, modules, failure]);

  if (failure) {
    const error = new AppError('internal', failure.message);
    return (
      <Screen title="Logbook" header={false}>
        <ErrorState title="Your logbook didn't open" error={error} onRetry={() => setFailure(undefined)} />
      </Screen>
    );
  }
  if (!scope) return null;
  return (
    <ScopeContext value={scope}>
      <QueryClientProvider client={scope.queries}>{children}</QueryClientProvider>
    </ScopeContext>
  );
}
