import type { XmlElement } from '../xml/element.ts';
import { GENERATOR_NAME } from './own-export.ts';

export const refsOf = (links: XmlElement[]): string[] => links.map((link) => link.attribute('ref') ?? '');

/** The sites, people, gases, equipment and trips that dives refer to. A link does not say which kind it points at. */
export class Definitions {
  readonly isOwnExport: boolean;
  readonly generatorName: string;
  private readonly byKind = new Map<string, Map<string, XmlElement>>();
  private readonly tripsByDiveId = new Map<string, XmlElement>();

  constructor(root: XmlElement) {
    this.generatorName = root.child('generator')?.value('name') ?? '';
    this.isOwnExport = this.generatorName === GENERATOR_NAME;
    for (const element of root.descendants()) {
      const id = element.attribute('id');
      if (!id) continue;
      // Ids are only unique within a kind: some exporters number each from 1.
      this.byKind.set(element.name, (this.byKind.get(element.name) ?? new Map()).set(id, element));
    }
    for (const trip of root.all('divetrip', 'trip')) {
      for (const diveId of refsOf(trip.all('trippart', 'relateddives', 'link'))) this.tripsByDiveId.set(diveId, trip);
    }
  }

  resolve(kind: string, refs: string[]): XmlElement[] {
    return refs.flatMap((ref) => this.byKind.get(kind)?.get(ref) ?? []);
  }

  /** The one element of a kind, if the file defines no other. */
  findOnly(kind: string): XmlElement | undefined {
    const elements = this.byKind.get(kind);
    return elements?.size === 1 ? [...elements.values()][0] : undefined;
  }

  findTripOf(dive: XmlElement): XmlElement | undefined {
    return this.tripsByDiveId.get(dive.attribute('id') ?? '');
  }
}
