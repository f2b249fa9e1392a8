import type { Dive } from '@scuba-social/core/logbook';
import type { Units } from '@scuba-social/core/units';
import { type DeviceStore, findSavedValue, saveValue, type Transaction } from '../../../account/index.ts';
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
  #waiting: EditorState | null = null;

  /** `diveId` is undefined for a new dive. */
  constructor(store: DeviceStore, diveId: string | undefined) {
    this.#store = store;
    this.#key = `logbook.editor.${diveId ?? 'new'}`;
  }

  find(): Promise<EditorState | null> {
    return findSavedValue<EditorState>(this.#store, this.#key);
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
