import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

/** Wraps every signed-in screen, and is mounted anew for each account. */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  const [queries] = useState(() => new QueryClient());
  return <QueryClientProvider client={queries}>{children}</QueryClientProvider>;
}
