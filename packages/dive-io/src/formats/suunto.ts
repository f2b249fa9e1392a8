import type { Position } from '@scuba-social/core/common';
import type { ImportedDive, Tank } from '@scuba-social/core/logbook';
import * as z from 'zod';
import { completeDive } from './reading/complete.ts';
import type { Entry } from './reading/entry.ts';
import { jsonNumber, requireShape } from './reading/json.ts';
import type { Log } from './reading/log.ts';
import { type FileUnit, toMetric } from './reading/measures.ts';
import { NOT_KEPT } from './reading/not-kept.ts';
import { Profile } from './reading/profile.ts';
import { requireStart } from './reading/start.ts';
import { makeTank } from './reading/tanks.ts';

const DEGREES_PER_RADIAN = 180 / Math.PI;
/** Newer watches give their code names. */
const MODELS = new Map([
  ['Porvoo', 'Ocean'],
  ['Vaasa', 'Nautic'],
]);

/** An SI value in the logbook's unit. 0 is how Suunto writes none. */
const si = (unit: FileUnit) => jsonNumber.transform((value) => (value ? toMetric(value, unit) : null));

const gasSchema = z.object({
  Oxygen: si('fraction'),
  Helium: si('fraction'),
  TankSize: si('m3'),
  StartPressure: si('Pa'),
  EndPressure: si('Pa'),
});
const headerSchema = z.object({
  DateTime: z.string(),
  DiveTime: jsonNumber,
  Duration: jsonNumber,
  Depth: z.object({ Max: jsonNumber, Avg: jsonNumber }).nullish(),
  DepthAverage: jsonNumber,
  Temperature: z.object({ Min: si('K'), Max: si('K') }).nullish(),
  Notes: z.string().nullish(),
  Device: z.object({ Name: z.string().nullish(), SerialNumber: z.coerce.string().nullish() }).nullish(),
  Diving: z.object({ Gases: z.array(gasSchema).nullish() }).nullish(),
});
const eventSchema = z.object({ GasSwitch: z.object({ GasNumber: jsonNumber }).nullish() });
const eventsSchema = z.union([z.array(eventSchema), eventSchema]).nullish();
const sampleSchema = z.object({
  TimeISO8601: z.string(),
  Depth: jsonNumber,
  Temperature: si('K'),
  Cylinders: z.array(z.object({ GasNumber: jsonNumber, Pressure: si('Pa') })).nullish(),
  Events: eventsSchema,
  DiveEvents: eventsSchema,
  Latitude: jsonNumber,
  Longitude: jsonNumber,
  DiveRouteOrigin: z.object({ Latitude: jsonNumber, Longitude: jsonNumber }).nullish(),
  NoDecTime: jsonNumber,
  HR: jsonNumber,
});
const fileSchema = z.object({ DeviceLog: z.object({ Header: headerSchema, Samples: z.array(z.unknown()).nullish() }) });
const diveMarksSchema = z.object({
  DeviceLog: z.object({
    Header: z.object({ Depth: z.object({ Max: z.unknown() }).nullish(), Diving: z.unknown().optional() }),
  }),
});

type SuuntoSample = z.infer<typeof sampleSchema>;

export const isSuuntoLog = (value: unknown): boolean => value instanceof Object && 'DeviceLog' in value;

/** Runs and swims are exported in the same form. A log too damaged to tell is not one, so that it gets reported. */
export function isOtherSport(value: unknown): boolean {
  const header = diveMarksSchema.safeParse(value).data?.DeviceLog.Header;
  return header !== undefined && !header.Diving && !header.Depth?.Max;
}

/** The entry point is in degrees, and fixes at the surface are in radians. */
function findPosition(samples: SuuntoSample[], entry: Entry): Position | null {
  const origin = samples.find(({ DiveRouteOrigin }) => DiveRouteOrigin?.Latitude)?.DiveRouteOrigin;
  const fix = origin ?? samples.find(({ Latitude }) => Latitude);
  const degrees = (value: number | null | undefined): string | null =>
    value == null ? null : (value * (origin ? 1 : DEGREES_PER_RADIAN)).toFixed(6);
  return entry.position(degrees(fix?.Latitude), degrees(fix?.Longitude));
}

function readTanks(
  gases: z.infer<typeof gasSchema>[],
  switchedTo: Set<number>,
  profile: Profile,
  log: Log,
): (Tank | null)[] {
  return gases.map((gas, index) => {
    const isUsed = switchedTo.size === 0 || switchedTo.has(index) || gas.StartPressure || profile.pressureSpans[index];
    if (!isUsed) {
      log.notKept.add(NOT_KEPT.unusedTanks);
      return null;
    }
    return makeTank({
      volumeL: gas.TankSize,
      startBar: gas.StartPressure,
      endBar: gas.EndPressure,
      o2Pct: gas.Oxygen,
      hePct: gas.Oxygen && (gas.Helium ?? 0),
    });
  });
}

/** The JSON that the Suunto app exports for one dive. */
export function readSuuntoLog(value: unknown, entry: Entry, log: Log): ImportedDive {
  const { Header: header, Samples: items } = requireShape(fileSchema, value).DeviceLog;
  const samples = (items ?? []).flatMap((item) => sampleSchema.safeParse(item).data ?? []);
  if (samples.length < (items?.length ?? 0)) entry.flag('Samples that could not be read were left out.');
  const switches = samples.flatMap((sample) =>
    [sample.Events, sample.DiveEvents].flat().flatMap((event) => event?.GasSwitch?.GasNumber ?? []),
  );
  // EON computers count gases from 1, and Ocean and Nautic from 0.
  const countsFromZero =
    switches.includes(0) || samples.some(({ Cylinders }) => Cylinders?.some(({ GasNumber }) => GasNumber === 0));
  const firstGas = countsFromZero ? 0 : 1;

  const profile = new Profile(entry);
  const startMs = Date.parse(header.DateTime);
  for (const sample of samples) {
    for (const { GasNumber, Pressure } of sample.Cylinders ?? [])
      profile.addPressure((GasNumber ?? firstGas) - firstGas, Pressure);
    profile.addTemperature(sample.Temperature);
    profile.addDepth((Date.parse(sample.TimeISO8601) - startMs) / 1000, sample.Depth);
    if (sample.NoDecTime) log.notKept.add(NOT_KEPT.deco);
    if (sample.HR) log.notKept.add(NOT_KEPT.heartRate);
    if (sample.Events || sample.DiveEvents) log.notKept.add(NOT_KEPT.events);
    if (sample.DiveRouteOrigin) log.notKept.add(NOT_KEPT.heading);
  }

  // Some models swap the two.
  const temperatures = [header.Temperature?.Min, header.Temperature?.Max].filter((tempC) => tempC != null);
  const model = header.Device?.Name?.trim().replace(/^Suunto /, '');
  return completeDive(
    {
      ...requireStart(header.DateTime),
      durationS: header.DiveTime || header.Duration,
      maxDepthM: header.Depth?.Max || null,
      avgDepthM: header.Depth?.Avg || header.DepthAverage || null,
      waterTempC: temperatures.length > 0 ? Math.min(...temperatures) : null,
      position: findPosition(samples, entry),
      tanks: readTanks(header.Diving?.Gases ?? [], new Set(switches.map((gas) => gas - firstGas)), profile, log),
      notes: header.Notes ?? '',
      computerSerial: header.Device?.SerialNumber ?? null,
      computerModel: model ? `Suunto ${MODELS.get(model) ?? model}` : null,
    },
    profile,
    log,
  );
}
