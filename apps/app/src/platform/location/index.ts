import type { Position } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';

const FIX_TIMEOUT_MS = 20_000;

// Loaded on use: most visits never ask where the device is.
const loadLocation = () => import('expo-location');

async function readPosition(precise: boolean): Promise<Position> {
  const { getCurrentPositionAsync, Accuracy } = await loadLocation();
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { coords } = await Promise.race([
      getCurrentPositionAsync({ accuracy: precise ? Accuracy.High : Accuracy.Balanced }),
      new Promise<never>((_, reject) => {
        timer = setTimeout(reject, FIX_TIMEOUT_MS, new Error('No fix in time'));
      }),
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (cause) {
    throw new AppError('not_found', "Your position can't be found. Check that location is switched on.", { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Asks for permission if need be, so call it from a press. A failure says what to do about it. */
export async function requirePosition({ precise = false } = {}): Promise<Position> {
  const { granted } = await (await loadLocation()).requestForegroundPermissionsAsync();
  if (!granted) throw new AppError('not_allowed', 'Location is off for this app. You can allow it in your settings.');
  return readPosition(precise);
}

/** Never asks. Location is optional, so having no permission or no fix is no failure. */
export async function findPosition(): Promise<Position | null> {
  try {
    const { granted } = await (await loadLocation()).getForegroundPermissionsAsync();
    return granted ? await readPosition(false) : null;
  } catch {
    return null;
  }
}
