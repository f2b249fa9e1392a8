import { newId } from '@scuba-social/core/common';
import type { Dive } from '@scuba-social/core/logbook';
import type { Units } from '@scuba-social/core/units';
import type { DeviceStore, Transaction } from '../../../account/device-store.ts';
import { findSavedValue, saveValue } from '../../../account/saved-values.ts';
import type { DiveForm } from './dive-form.ts';

export interface EditorState {
  /** The dive as it was when the editor opened. */
  base: Dive;
  form: DiveForm;
  /** The units in which the form was typed. */
  units: Units;
}

/** Keeps what is typed into one dive's editor in the device store, so that it survives a reload or a crash. */
export class UnsavedInput {
  readonly #store: DeviceStore;
  readonly #key: string;
  readonly #isNew: boolean;
  #waiting: EditorState | null = null;

  /** `diveId` is undefined for a new dive. */
  constructor(store: DeviceStore, diveId: string | undefined) {
    this.#store = store;
    this.#key = `logbook.editor.${diveId ?? 'new'}`;
    this.#isNew = diveId === undefined;
  }

  /** A new dive gets another id: its editor may still be open in another window, and each could save a different dive. */
  async find(): Promise<EditorState | null> {
    const kept = await findSavedValue<EditorState>(this.#store, this.#key);
    return kept && this.#isNew ? { ...kept, base: { ...kept.base, id: newId() } } : kept;
  }

  /** Keystrokes that come while a write waits its turn share that write. */
  keep(state: EditorState): void {
    const alreadyQueued = this.#waiting !== null;
    this.#waiting = state;
    if (alreadyQueued) return;
    this.#store
      .transaction(async (tx) => {
        const latest = this.#waiting;
        this.#waiting = null;
        if (latest) await saveValue(tx, this.#key, latest);
      })
      // The input is still in the form, and saving the dive will report a full store.
      .catch(() => {
        this.#waiting = null;
      });
  }

  forget(tx: Transaction): Promise<void> {
    this.#waiting = null;
    return saveValue(tx, this.#key, null);
  }
}
