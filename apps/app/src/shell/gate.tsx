import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { createQueryClient } from '../account/index.ts';
import { ExpiredSessionNotice } from '../features/accounts/index.ts';
import { type Audience, RouteTable, type Target } from '../navigation/route-table.ts';
import { RouteTableContext } from '../navigation/use-navigator.ts';
import { findWantedScreen, wantScreen } from '../navigation/wanted-screen.ts';
import { useSession } from '../session/index.ts';
import { reportScreenView } from '../telemetry/index.ts';
import { useTheme } from '../ui/index.ts';
import { linkingFor } from './links.ts';
import { focusedScreen, StackNavigator } from './navigators.tsx';
import { routes } from './registry.ts';
import { SignedIn } from './signed-in.tsx';

function Visitor({ children }: { children: ReactNode }): ReactNode {
  const [queries] = useState(createQueryClient);
  return <QueryClientProvider client={queries}>{children}</QueryClientProvider>;
}

function AudienceNavigation({ audience, openingPath }: { audience: Audience; openingPath: string | null }): ReactNode {
  const { dark, colors } = useTheme();
  const [{ table, linking, first, initialState }] = useState(() => {
    const table = new RouteTable(routes, audience);
    const wanted = audience === 'signedIn' ? findWantedScreen() : null;
    const first: Target = wanted ?? table.targetOf(openingPath ?? '/');
    return { table, linking: linkingFor(table), first, initialState: { routes: table.stackFor(first) } };
  });

  useEffect(() => {
    if (audience === 'signedIn') wantScreen(null);
    else if (!table.allows(first.name)) wantScreen(first);
  }, [audience, table, first]);

  const Scope = audience === 'signedIn' ? SignedIn : Visitor;
  const base = dark ? DarkTheme : DefaultTheme;
  const report = (state: Parameters<typeof focusedScreen>[0] | undefined): void =>
    reportScreenView(focusedScreen(state ?? initialState).name);

  return (
    <RouteTableContext value={table}>
      <NavigationContainer
        theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
        linking={linking}
        initialState={initialState}
        documentTitle={{ enabled: false }}
        onReady={() => report(initialState)}
        onStateChange={report}
      >
        <Scope>
          <ExpiredSessionNotice>
            <StackNavigator />
          </ExpiredSessionNotice>
        </Scope>
      </NavigationContainer>
    </RouteTableContext>
  );
}

/** Starts navigation afresh whenever the person changes, so that no screen of one account is left for the next. */
export function Gate({ audience, openingPath }: { audience: Audience; openingPath: string }): ReactNode {
  const accountId = useSession((session) => session.me?.id);
  const person = `${audience} ${accountId}`;
  const [opener, setOpener] = useState<string | null>(person);
  if (opener !== null && opener !== person) setOpener(null);
  return <AudienceNavigation key={person} audience={audience} openingPath={opener === person ? openingPath : null} />;
}
