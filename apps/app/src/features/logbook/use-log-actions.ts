import type { Dive } from '@scuba-social/core/logbook';
import { useMemo } from 'react';
import { errorMessage, toast } from '../../ui/index.ts';
import { useLogbook } from './queries.ts';

/** Each settles to whether it worked, and has told the diver if it did not. */
export interface LogActions {
  change(id: string, change: (dive: Dive) => Dive): Promise<boolean>;
  bin(id: string): Promise<boolean>;
  restore(id: string): Promise<boolean>;
  purge(ids: readonly string[]): Promise<boolean>;
}

async function attempt(work: Promise<void>, onDone?: () => void): Promise<boolean> {
  try {
    await work;
  } catch (error) {
    toast(errorMessage(error), { tone: 'danger' });
    return false;
  }
  onDone?.();
  return true;
}

export function useLogActions(): LogActions {
  const logbook = useLogbook();
  return useMemo(() => {
    const restore = (id: string): Promise<boolean> => attempt(logbook.restore([id]), () => toast('Dive restored'));
    const undoOf = (id: string) => ({ label: 'Undo', onPress: () => void restore(id) });
    return {
      restore,
      change: (id, change) => attempt(logbook.change([id], change)),
      bin: (id) => attempt(logbook.bin([id]), () => toast('Dive moved to the bin', { action: undoOf(id) })),
      purge: (ids) => attempt(logbook.purge(ids)),
    };
  }, [logbook]);
}
