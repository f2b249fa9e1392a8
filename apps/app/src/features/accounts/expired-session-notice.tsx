import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNavigator } from '../../navigation/index.ts';
import { useSession } from '../../session/index.ts';
import { Banner, Column, useTheme } from '../../ui/index.ts';

/** Stands above the whole app while the server refuses the sign-in. Everything under it stays usable. */
export function ExpiredSessionNotice({ children }: { children: ReactNode }): ReactNode {
  const expired = useSession((session) => session.expired && session.status === 'signedIn');
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const navigator = useNavigator();
  return (
    <Column grow>
      {expired && (
        <Column
          role="region"
          aria-label="Sign-in"
          style={{ paddingTop: insets.top, backgroundColor: colors.warningTint }}
        >
          <Banner
            tone="warning"
            message="Your sign-in has ended. Your dives are safe on this device."
            action={{ label: 'Sign in again', onPress: () => navigator.navigate('SignInAgain') }}
          />
        </Column>
      )}
      <SafeAreaInsetsContext value={expired ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}
