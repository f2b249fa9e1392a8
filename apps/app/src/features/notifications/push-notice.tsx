import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../ui/index.ts';
import { usePushPermission } from './push.ts';

/** The way to turn pushes on, while they are off on a phone that could have them. */
export function PushNotice(): ReactNode {
  const { permission, ask } = usePushPermission();
  if (permission === 'askable') {
    const message = 'Hear of dangers, messages and bookings while the app is closed.';
    return <Banner icon={BellRing} message={message} action={{ label: 'Turn on', onPress: ask }} />;
  }
  if (permission !== 'denied') return null;
  const action = { label: 'Open settings', onPress: () => Linking.openSettings() };
  return <Banner icon={BellOff} tone="neutral" message="Notifications are off on this phone." action={action} />;
}
