import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { confirmDiscard } from '../ui/index.ts';

/**
 * Asks before the screen closes with unsaved input. Call the returned function once the input is saved, just before
 * leaving. `onDiscard` runs when the user chooses to lose it.
 */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!released.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) released.current = false;
  }, [unsaved]);

  return useCallback(() => {
    released.current = true;
  }, []);
}
