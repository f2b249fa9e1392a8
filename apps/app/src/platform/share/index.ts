import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Opens the share sheet. A browser that has none gets the text on its clipboard. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web' && !('share' in navigator)) {
    await setStringAsync(message);
    return 'copied';
  }
  await Share.share({ message }).catch((error: unknown) => {
    // A browser reports closing the sheet as a failure.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  });
  return 'shared';
}
