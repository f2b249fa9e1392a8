import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  type Credit,
  type DirectoryData,
  depthsInOrder,
  makeSite,
  type SiteValues,
  siteSchema,
} from '@scuba-social/core/sites';

export const MAX_DIRECTORY_RECORDS = 200_000;

const valuesSchema = siteSchema.omit({ id: true });
const BLANK = makeSite({ id: '', name: '', lat: 0, lng: 0 });
const REQUIRED = ['name', 'lat', 'lng'];

/** What a reader found, unchecked. A value that it could not make out is NaN or the text itself. */
export type RawSite = { [Field in keyof SiteValues]?: unknown };

/** Collects what one file holds, and says what had to be left out. */
export class DirectoryReading implements DirectoryData {
  readonly sites: DirectoryData['sites'] = [];
  readonly species: DirectoryData['species'] = [];
  readonly surveys: DirectoryData['surveys'] = [];
  readonly credits: Credit[] = [];
  readonly problems: string[] = [];

  credit(...credits: Credit[]): void {
    this.credits.push(...credits.filter((credit) => !this.credits.includes(credit)));
  }

  /** A site needs a name and a position. Any other value that is unusable is left unknown. */
  addSite(where: string, source: string, key: string | null, raw: RawSite): void {
    const given = Object.entries(raw).filter(([, value]) => value !== undefined && value !== null);
    const candidate: Record<string, unknown> = {
      ...BLANK,
      lat: undefined,
      lng: undefined,
      ...Object.fromEntries(given),
    };
    const faulty = new Set(valuesSchema.safeParse(candidate).error?.issues.map(({ path }) => String(path[0])));
    if (REQUIRED.some((field) => faulty.has(field))) {
      this.problems.push(`${where} was left out: it has no ${faulty.has('name') ? 'usable name' : 'usable position'}.`);
      return;
    }
    for (const field of faulty) {
      this.problems.push(`${where}: ${field} could not be read and is left unknown.`);
      candidate[field] = BLANK[field as keyof SiteValues];
    }
    const values = valuesSchema.parse(candidate);
    if (!depthsInOrder(values)) {
      this.problems.push(`${where}: the least depth exceeds the greatest, so both are left unknown.`);
      Object.assign(values, { minDepthM: null, maxDepthM: null });
    }
    this.sites.push({ source, key: key ?? `${values.name} @ ${values.lat},${values.lng}`, values });
  }
}

export function requireFewEnough(records: unknown[]): void {
  if (records.length <= MAX_DIRECTORY_RECORDS) return;
  throw new AppError('too_large', `A file can hold at most ${MAX_DIRECTORY_RECORDS.toLocaleString('en')} records.`);
}

export function requireSmallEnough(byteCount: number): void {
  if (byteCount <= LIMITS.importBytes) return;
  throw new AppError('too_large', `A file can hold at most ${LIMITS.importBytes / 2 ** 20} MB.`);
}
