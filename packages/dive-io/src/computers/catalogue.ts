import { AppError } from '@scuba-social/core/errors';
import type { ImportedDive } from '@scuba-social/core/logbook';
import { ensure } from './computer-error.ts';
import { toImportedDive } from './dive/index.ts';
import { cressi } from './families/cressi/index.ts';
import { divesoft } from './families/divesoft/index.ts';
import { mares } from './families/mares/index.ts';
import { ostc } from './families/ostc/index.ts';
import { pelagicClassic, pelagicNew } from './families/pelagic/index.ts';
import { scubapro } from './families/scubapro/index.ts';
import { shearwater } from './families/shearwater/index.ts';
import { suunto } from './families/suunto/index.ts';
import type { Family, Model } from './family.ts';

export const FAMILIES: readonly Family[] = [
  shearwater,
  suunto,
  scubapro,
  mares,
  pelagicClassic,
  pelagicNew,
  cressi,
  ostc,
  divesoft,
];

export interface KnownModel {
  family: Family;
  model: string;
}

const ENTRIES: readonly (Model & { family: Family })[] = FAMILIES.flatMap((family) =>
  [...family.models, ...(family.otherNames ?? [])].map((model) => ({ ...model, family })),
);

/** What a scan looks for. Some computers advertise no service, so they are found by name. */
export const SCAN_TARGETS = {
  services: [...new Set(FAMILIES.flatMap(({ profiles }) => profiles.map(({ service }) => service)))],
  prefixes: [...new Set(ENTRIES.flatMap(({ prefixes = [] }) => prefixes))],
  exactNames: ENTRIES.flatMap(({ exactNames = [] }) => exactNames),
};

/** The model that an advertised name points to. The longest match wins, so `Perdix 2` is not taken for a `Perdix`. */
export function findAdvertisedModel(advertisedName: string): KnownModel | null {
  const name = advertisedName.trim().toLowerCase();
  let best: (KnownModel & { length: number }) | null = null;
  for (const { family, name: model, prefixes = [], exactNames = [] } of ENTRIES) {
    if (family.namePattern?.test(name) === false) continue;
    const matches = [
      ...prefixes.filter((prefix) => name.startsWith(prefix.toLowerCase())),
      ...exactNames.filter((exact) => name === exact.toLowerCase()),
    ];
    for (const { length } of matches) if (length > (best?.length ?? 0)) best = { family, model, length };
  }
  return best && { family: best.family, model: best.model };
}

const comparable = (name: string): string => name.toLowerCase().replace(/[^a-z0-9+]/g, '');

/** By maker and product, whatever the case and spacing. */
export function requireModel(name: string): KnownModel {
  const wanted = comparable(name);
  const entry = ENTRIES.find((each) => comparable(each.name) === wanted);
  if (entry) return { family: entry.family, model: entry.name };
  const similar = ENTRIES.filter((each) => wanted && comparable(each.name).includes(wanted)).map((each) => each.name);
  const advice = similar.length ? `Did you mean ${similar.join(' or ')}?` : 'Give maker and model: "Shearwater Teric".';
  throw new AppError('invalid_input', `"${name}" is not a supported dive computer. ${advice}`);
}

/** No computer has more memory for all its dives. */
const MAX_RAW_DIVE_MB = 16;

/** Reads one raw dive. `serial` is used when the dive does not record its own. */
export function parseRawDive(raw: Uint8Array, computer: { model: string; serial?: string }): ImportedDive {
  const { family, model } = requireModel(computer.model);
  ensure(raw.length <= MAX_RAW_DIVE_MB * 2 ** 20, 'damaged', `it is larger than ${MAX_RAW_DIVE_MB} MB`);
  return toImportedDive(family.parse(raw, model), { ...computer, model });
}
