import type { ImportedDive } from '@scuba-social/core/logbook';
import * as z from 'zod';
import { completeDive } from './reading/complete.ts';
import type { Entry } from './reading/entry.ts';
import { jsonNumber, requireShape } from './reading/json.ts';
import type { Log } from './reading/log.ts';
import { Profile } from './reading/profile.ts';
import { requireStart } from './reading/start.ts';

const recordSchema = z.object({
  serial: z.union([z.string(), z.number()]).nullish(),
  startAt: z.string(),
  samples: z.array(z.unknown()),
});
const sampleSchema = z.object({ tSec: jsonNumber, depthM: jsonNumber, tempC: jsonNumber });

export const isComputerRecord = (value: unknown): boolean =>
  value instanceof Object && 'startAt' in value && 'samples' in value;

/** The plainest form of a computer's dive: `{serial, startAt, samples: [{tSec, depthM, tempC}]}`. */
export function readComputerRecord(value: unknown, entry: Entry, log: Log): ImportedDive {
  const { serial, startAt, samples } = requireShape(recordSchema, value);
  const profile = new Profile(entry);
  for (const item of samples) {
    const sample = sampleSchema.safeParse(item).data;
    if (sample?.depthM == null) entry.flag('Samples that could not be read were left out.');
    profile.addTemperature(sample?.tempC);
    profile.addDepth(sample?.tSec, sample?.depthM);
  }
  return completeDive({ ...requireStart(startAt), computerSerial: serial?.toString() ?? null }, profile, log);
}
