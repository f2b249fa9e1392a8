import type { Dive } from '@scuba-social/core/logbook';
import type { ReactNode } from 'react';
import { counted } from '../../../ui/index.ts';
import { useUndoableWrite } from '../use-undoable-write.ts';
import type { BulkEdit } from './bulk-edits.ts';
import { ChangeSheet } from './change-sheet.tsx';

export interface BulkSheetProps {
  dives: Dive[];
  onClose: () => void;
}

/** Applies one edit to every dive. `edit` is null while the form is incomplete. */
export function BulkSheet({
  dives,
  edit,
  ...sheet
}: BulkSheetProps & { title: string; edit: BulkEdit | null; children: ReactNode }): ReactNode {
  const write = useUndoableWrite();
  const count = counted(dives.length, 'dive');
  const apply =
    edit &&
    ((): Promise<void> =>
      write(
        dives.map((before) => ({ before, after: edit(before) })),
        `${count} changed`,
      ));
  return <ChangeSheet {...sheet} actionLabel={`Change ${count}`} onApply={apply} />;
}
