import { updateMe, useMe } from '../../../session/index.ts';
import { confirm, counted, toast } from '../../../ui/index.ts';
import { reportFailure } from '../report-failure.ts';
import { useDevice } from '../use-device.ts';
import { type PastImport, undoImport } from './past-imports.ts';

/** Asks first. Resolves to whether the import was undone. */
export function useUndoImport(): (past: Pick<PastImport, 'id' | 'addedCount' | 'mergedCount'>) => Promise<boolean> {
  const device = useDevice();
  const me = useMe();
  return async ({ id, addedCount, mergedCount }) => {
    const effects = [
      addedCount > 0 && `${counted(addedCount, 'dive')} will move to the bin, with any changes that you made since.`,
      mergedCount > 0 && `${counted(mergedCount, 'merge')} will be taken back.`,
    ];
    const message = effects.filter(Boolean).join(' ');
    if (!(await confirm({ title: 'Undo this import?', message, confirmLabel: 'Undo import', destructive: true })))
      return false;
    try {
      const { divesBeforeLog } = await undoImport(device, id);
      if (divesBeforeLog?.after === me.divesBeforeLog)
        updateMe({ divesBeforeLog: divesBeforeLog.before }).catch(reportFailure);
      toast('Import undone');
      return true;
    } catch (error) {
      reportFailure(error);
      return false;
    }
  };
}
