import {
  applyEdit,
  carryStamp,
  type Dive,
  type DiveEdit,
  DuplicateIndex,
  diffDives,
  diveSchema,
  findBlockingProblem,
  type Mutation,
  type MutationResult,
  mergeDives,
  type RuleContext,
  withOrderedRows,
} from '@scuba-social/core/logbook';
import type { OpenLog } from './open-log.ts';

type Outcome<Result = MutationResult> = Result extends unknown ? Omit<Result, 'id'> : never;

const APPLIED: Outcome = { status: 'applied' };
const DUPLICATE: Outcome = { status: 'duplicate' };

export function invalid(reason: string): Outcome {
  return { status: 'rejected', code: 'invalid', reason };
}

function withoutBinning(edit: DiveEdit): DiveEdit {
  const { binned: _binned, ...to } = edit.to;
  return { ...edit, to };
}

/** A copy starts out private, so what the diver wrote in it must not appear unasked on a dive that they have shared. */
function editThroughCopy(twin: Dive, edit: DiveEdit, editId: string): Dive {
  const edited = applyEdit(twin, withoutBinning(edit), editId);
  return edit.to.visibility || !diffDives(twin, edited) ? edited : { ...edited, visibility: 'private' };
}

/** The narrower visibility wins, unless the copy brings nothing: reading a dive again must not unshare it. */
function mergeCopy(twin: Dive, copy: Dive): Dive {
  const merged = { ...mergeDives(twin, copy), origins: twin.origins };
  return diffDives(twin, { ...merged, visibility: twin.visibility }) ? merged : twin;
}

/** Applies mutations to a log that has their dives loaded, and any dives that they might duplicate. */
export class MutationApplier {
  readonly #log: OpenLog;
  readonly #rules: RuleContext;
  readonly #entries = new DuplicateIndex();

  constructor(log: OpenLog, rules: RuleContext) {
    this.#log = log;
    this.#rules = rules;
    for (const dive of log.loadedDives()) this.#index(dive.id, dive.origins);
  }

  apply(mutation: Mutation): Outcome {
    if (this.#log.isAnotherUsers(mutation.diveId)) return invalid('Not allowed');
    if (mutation.type === 'create') return this.#create(withOrderedRows({ ...mutation.dive, id: mutation.diveId }));
    if (mutation.type === 'edit') return this.#edit(mutation.diveId, mutation.edit, mutation.id);
    // A dive that another device has taken out of the bin stays.
    if (this.#log.find(mutation.diveId)?.binned) this.#log.remove(mutation.diveId);
    else this.#log.resend(mutation.diveId);
    return APPLIED;
  }

  #create(dive: Dive): Outcome {
    const twin = this.#log.find(dive.id) ?? this.#findDuplicated(dive);
    if (!twin) {
      this.#index(dive.id, dive.origins);
      return this.#putIfValid(dive);
    }
    // Whatever the diver had already added to their copy is kept, so a copy that does not fit stays on their device.
    const outcome = this.#putIfValid(mergeCopy(twin, dive));
    if (outcome.status === 'rejected') {
      return invalid(`This dive is already in your log, and the two cannot be joined. ${outcome.reason}`);
    }
    if (twin.id === dive.id) this.#log.resend(dive.id);
    else this.#log.remove(dive.id, twin.id);
    return DUPLICATE;
  }

  #edit(diveId: string, edit: DiveEdit, editId: string): Outcome {
    this.#index(diveId, edit.rows.origins?.put ?? []);
    const dive = this.#log.find(diveId);
    if (dive) return this.#putIfValid(applyEdit(dive, edit, editId));

    const twin = this.#log.findTwin(diveId);
    if (!twin) return { status: 'rejected', code: 'missing', reason: 'This dive was deleted on another device.' };
    // Edits to a copy go to the dive that it duplicates, but deleting the copy must not delete that dive.
    const outcome = this.#putIfValid(editThroughCopy(twin, edit, editId));
    if (outcome.status === 'applied') this.#log.resend(diveId);
    return outcome;
  }

  #findDuplicated(dive: Dive): Dive | undefined {
    if (dive.binned) return undefined;
    const counts = (id: string): boolean => this.#log.find(id)?.binned === false;
    const [twinId] = dive.origins.flatMap((origin) => this.#entries.findDiveId(origin, counts) ?? []);
    return twinId ? this.#log.find(twinId) : undefined;
  }

  #index(diveId: string, origins: Dive['origins']): void {
    for (const origin of origins) this.#entries.add(diveId, origin);
  }

  #putIfValid(dive: Dive): Outcome {
    const problem = diveSchema.safeParse(dive).error?.issues[0] ?? findBlockingProblem(dive, this.#rules);
    if (problem) return invalid(problem.message);
    // A stamp comes only from the dive as the server holds it, never from a device.
    this.#log.put(carryStamp(this.#log.find(dive.id), dive));
    return APPLIED;
  }
}
