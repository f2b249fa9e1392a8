import type { Species } from './species.ts';

/** A list of species that takes in other lists. One species keeps one entry, whichever of its names a list uses. */
export class SpeciesMerger {
  readonly #byName = new Map<string, Species>();
  readonly #byKey = new Map<number, string>();
  readonly #byOtherName = new Map<string, string>();

  constructor(known: readonly Species[]) {
    for (const species of known) this.#put(species);
  }

  /** By its canonical name or a synonym. */
  find(name: string): Species | undefined {
    return this.#byName.get(name) ?? this.#byName.get(this.#byOtherName.get(name) ?? '');
  }

  /** Gives the entry as it was, if there was one, and as it is now. What is known is never overwritten. */
  merge(incoming: Species): { before: Species | undefined; after: Species } {
    const keyHolder = incoming.usageKey === null ? undefined : this.#byKey.get(incoming.usageKey);
    const before =
      this.#byName.get(incoming.canonicalName) ??
      this.#byName.get(keyHolder ?? '') ??
      this.find(incoming.canonicalName);
    const known = before ?? incoming;
    const commonName = known.commonName ?? incoming.commonName;

    const taken = new Set([known.canonicalName, commonName].map((name) => name?.toLowerCase()));
    const otherNames = [
      ...known.otherNames,
      incoming.canonicalName,
      incoming.commonName,
      ...incoming.otherNames,
    ].filter(
      (name): name is string =>
        name !== null && !taken.has(name.toLowerCase()) && Boolean(taken.add(name.toLowerCase())),
    );
    const addsAuthorship = known.scientificName === incoming.canonicalName;
    const after = {
      ...known,
      usageKey: known.usageKey ?? (keyHolder === undefined ? incoming.usageKey : null),
      scientificName: addsAuthorship ? incoming.scientificName : known.scientificName,
      commonName,
      otherNames,
    };
    this.#put(after);
    return { before, after };
  }

  #put(species: Species): void {
    this.#byName.set(species.canonicalName, species);
    if (species.usageKey !== null) this.#byKey.set(species.usageKey, species.canonicalName);
    for (const name of species.otherNames) this.#byOtherName.set(name, species.canonicalName);
  }
}
