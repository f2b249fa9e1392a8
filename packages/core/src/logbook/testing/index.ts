import { newId } from '../../common/index.ts';
import { type Dive, makeDive, type Origin, type Tank } from '../dive.ts';
import type { Sample } from '../sample.ts';

export function aDive(values: Partial<Dive> = {}): Dive {
  return makeDive({
    id: newId(),
    startAt: '2026-04-01T09:00:00',
    durationS: 45 * 60,
    maxDepthM: 18,
    siteName: 'House Reef',
    ...values,
  });
}

export function aTank(values: Partial<Tank> = {}): Tank {
  return { name: null, volumeL: 11.1, startBar: 200, endBar: 50, o2Pct: 21, hePct: null, ...values };
}

export function anOrigin(values: Partial<Origin> = {}): Origin {
  const read = { startAt: '2026-04-01T09:00:00', timeKnown: true, computerSerial: 'A1', computerModel: null };
  return { id: newId(), importId: newId(), entryKey: newId(), number: null, problems: [], ...read, ...values };
}

/** A smooth dive to `maxDepthM` and back, in water that cools with depth, on a tank that falls from 200 bar to 60. */
export function someSamples({ count = 271, durationS = 2700, maxDepthM = 18 } = {}): Sample[] {
  return Array.from({ length: count }, (_, index) => {
    const progress = index / (count - 1);
    const depth = Math.sin(Math.PI * progress);
    return {
      tSec: progress * durationS,
      depthM: depth * maxDepthM,
      tempC: 27 - 3 * depth,
      pressuresBar: [200 - 140 * progress],
    };
  });
}
