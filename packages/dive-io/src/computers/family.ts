import type { ComputerDive } from './dive/index.ts';
import type { GattProfile, Transport } from './transport/index.ts';

export interface FoundDive {
  /** In hexadecimal. Given back as `known`, it leaves out this dive and all older ones. */
  fingerprint: string;
  /** Tells the dive from all others on its computer, where the fingerprint alone does not. */
  key?: string;
  /** The raw dive, as the family's parser reads it. */
  fetch(): Promise<Uint8Array>;
}

/** `total` counts the new dives, where the computer tells that in advance. */
export type VisitDive = (dive: FoundDive, total: number | null) => Promise<void>;

export interface Session {
  serial: string;
  /** Where the computer is more exact about its model than its advertised name. */
  model?: string;
  /** Visits the dives that are newer than the fingerprint, or all of them, in the family's order. */
  walk(known: string | null, visit: VisitDive): Promise<void>;
  /** Takes the computer out of its transfer mode. */
  leave?(): Promise<void>;
}

/** For computers that hand out an access code in exchange for the PIN on their screen. */
export interface Pairing {
  accessCode: string | null;
  /** Resolves to the digits. `attempt` counts from 1. */
  askPin(attempt: number): Promise<string>;
  keepAccessCode(accessCode: string): Promise<void>;
}

export interface SessionContext {
  advertisedName: string;
  pairing: Pairing;
  /** How the app introduces itself, in protocols that ask. */
  clientName: string;
}

export interface Model {
  /** Maker and product. */
  name: string;
  /** What its advertised name starts with. Several models can share one; the first listed is shown until connected. */
  prefixes?: readonly string[];
  /** Whole advertised names, where they are too short to match as prefixes. */
  exactNames?: readonly string[];
}

export interface Family {
  id: string;
  maker: string;
  models: readonly Model[];
  /** Other names that lead to this family, such as advertised ones that do not tell the model. */
  otherNames?: readonly Model[];
  /** A further test of an advertised name that starts right. */
  namePattern?: RegExp;
  /** What the diver does on the computer before connecting. */
  bluetoothHint: string;
  /** Whether the phone has to pair with it first. */
  needsBond?: boolean;
  profiles: readonly GattProfile[];
  replyTimeoutMs: number;
  order: 'newest-first' | 'oldest-first';
  connect(transport: Transport, context: SessionContext): Promise<Session>;
  /** Pure. Throws only `ComputerError`. */
  parse(raw: Uint8Array, model: string): ComputerDive;
}

/** Visits a list that is newest first, up to the known dive. */
export async function visitNewDives(dives: FoundDive[], known: string | null, visit: VisitDive): Promise<void> {
  const knownIndex = dives.findIndex(({ fingerprint }) => fingerprint === known);
  const newDives = knownIndex < 0 ? dives : dives.slice(0, knownIndex);
  for (const dive of newDives) await visit(dive, newDives.length);
}
