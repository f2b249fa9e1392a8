import type { Dive } from '@scuba-social/core/logbook';
import { toast } from '../../ui/index.ts';
import { useLogbook } from '../logbook/index.ts';
import { reportFailure } from './report-failure.ts';

export interface DiveChange {
  before: Dive;
  after: Dive;
}

/** Saves edits all or nothing, and says so in a toast that offers to take them back. */
export function useUndoableWrite(): (edit: DiveChange[], message: string) => Promise<void> {
  const logbook = useLogbook();
  return async (edit, message) => {
    await logbook.write({ edit });
    const reversed = edit.map(({ before, after }) => ({ before: after, after: before })).reverse();
    toast(message, {
      action: { label: 'Undo', onPress: () => logbook.write({ edit: reversed }).catch(reportFailure) },
    });
  };
}
