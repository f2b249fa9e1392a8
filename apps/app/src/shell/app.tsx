import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startSession, useSession } from '../session/index.ts';
import { fontFiles, OverlayHost, SystemTheme } from '../ui/index.ts';
import { CrashBoundary } from './crash-boundary.tsx';
import { Gate } from './gate.tsx';
import { readOpeningPath } from './links.ts';

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [openingPath, setOpeningPath] = useState<string>();
  const status = useSession((session) => session.status);
  const ready = (fontsLoaded || fontError !== null) && openingPath !== undefined && status !== 'loading';

  useEffect(() => {
    void readOpeningPath().then(setOpeningPath);
    return startSession();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <SafeAreaProvider>
      <SystemTheme>
        <CrashBoundary>{ready && <Gate audience={status} openingPath={openingPath} />}</CrashBoundary>
        <OverlayHost />
      </SystemTheme>
    </SafeAreaProvider>
  );
}
