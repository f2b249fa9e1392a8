import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { ImportedDive } from '@scuba-social/core/logbook';
import type { SheetQuestion } from '../../spreadsheet/index.ts';
import { Entry } from './entry.ts';

/** A reader pauses by yielding the share of its input that it has read. */
export type Steps = Generator<number, void, void>;

export interface UnreadableEntry {
  /** Such as "Entry 12", counted in the order of the file. */
  entry: string;
  cause: string;
}

export const CUT_SHORT = {
  file: 'The file is cut short or damaged. What could be read was kept.',
  entry: 'The entry is cut short or damaged, so some of it may be missing.',
};

/** Thrown for an entry, it costs that entry; thrown outside one, the file. */
export function unreadable(cause: string): AppError {
  return new AppError('invalid_input', cause);
}

/** What has been read of one file. */
export class Log {
  readonly dives: ImportedDive[] = [];
  readonly unreadable: UnreadableEntry[] = [];
  readonly warnings = new Set<string>();
  readonly notKept = new Set<string>();
  /** While there is one, none of the dives count. */
  question: SheetQuestion | null = null;
  private readonly room: number;

  /** `room` is how many more dives the import may hold. */
  constructor(room: number) {
    this.room = room;
  }

  requireRoomFor(entryCount: number): void {
    if (entryCount <= this.room) return;
    const limit = LIMITS.importDives.toLocaleString('en');
    throw new AppError('too_large', `An import can hold at most ${limit} dives. Export the log in parts.`);
  }

  add(read: (entry: Entry) => ImportedDive, entry: Entry = new Entry()): void {
    const position = this.dives.length + this.unreadable.length + 1;
    this.requireRoomFor(position);
    try {
      const dive = read(entry);
      this.dives.push({ ...dive, problems: entry.problems });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      this.unreadable.push({ entry: `Entry ${position}`, cause: error.message });
    }
  }
}
