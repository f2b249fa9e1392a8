import type { ImportedDive } from '@scuba-social/core/logbook';
import { roundTo } from '@scuba-social/core/units';
import { askDateOrder } from '../spreadsheet/index.ts';
import { completeDive } from './reading/complete.ts';
import type { Entry } from './reading/entry.ts';
import { type Log, unreadable } from './reading/log.ts';
import { findMeasure, toMetric } from './reading/measures.ts';
import { notKeptByField } from './reading/not-kept.ts';
import { Profile } from './reading/profile.ts';
import { findStart, requireStart, type Start } from './reading/start.ts';
import type { Gas } from './reading/tanks.ts';
import type { XmlElement } from './xml/element.ts';
import type { XmlFormat } from './xml/tree-builder.ts';

const NOT_KEPT_FIELDS = notKeptByField({
  altitude: 'startSurfacePressure',
  deco: 'gfMin firstStopDepth ttsMins currentNdl endCns',
  rebreather: 'averagePPO2',
});
const TRANSMITTERS = [0, 1, 2, 3];
const LOCAL_DATE =
  /^(\d{1,4})([-/.]) ?(\d\d?)\2 ?(\d{1,4})\.?[\sT]+(\d\d?)[:.](\d\d)(?:[:.](\d\d))?\s*(?:([ap])\.? ?m\.?)?$/i;
/** No computer samples more slowly than this, so a longer step between records is in milliseconds. */
const LONGEST_STEP_S = 100;
/** In freedive mode "depth" is absolute pressure, which even on a mountain lake starts above any real depth. */
const LEAST_SURFACE_MBAR = 500;
const SEA_LEVEL_MBAR = 1013;
const MBAR_PER_METRE = 101;

export interface DateHints {
  fileName: string;
  dateOrder?: string | undefined;
}

/** The date is written in the exporting computer's locale, which the file does not name. */
function readStart(text: string | null, hints: DateHints, log: Log): Start {
  const match = LOCAL_DATE.exec(text ?? '');
  if (!text || !match) return requireStart(text);
  const [, first = '', separator, middle = '', last, hour, minute, second = '00', half] = match;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  const time = `${hours}:${minute}:${second}`;
  if (first.length === 4) return requireStart(`${first}-${middle}-${last} ${time}`);
  const dayFirst = findStart(`${last}-${middle}-${first} ${time}`);
  const monthFirst = separator === '/' ? findStart(`${last}-${first}-${middle} ${time}`) : null;
  if (!dayFirst || !monthFirst || dayFirst.startAt === monthFirst.startAt)
    return dayFirst ?? monthFirst ?? requireStart(text);
  if (hints.dateOrder) return hints.dateOrder === 'mdy' ? monthFirst : dayFirst;
  // Shearwater Cloud puts the date, year first, in the file's name.
  const namedDay = findStart(/\d{4}-\d\d?-\d\d?/.exec(hints.fileName)?.[0] ?? '')?.startAt.slice(0, 10);
  const named = [dayFirst, monthFirst].find(({ startAt }) => startAt.slice(0, 10) === namedDay);
  if (named) return named;
  log.question = askDateOrder(text, [
    { order: 'dmy', date: dayFirst.startAt.slice(0, 10) },
    { order: 'mdy', date: monthFirst.startAt.slice(0, 10) },
  ]);
  return dayFirst;
}

function readDive(dive: XmlElement, hints: DateHints, entry: Entry, log: Log): ImportedDive {
  const head = dive.child('diveLog');
  if (!head) throw unreadable('It has no dive log.');
  const records = head.all('diveLogRecords', 'diveLogRecord');
  const isImperial = /^(true|1)$/i.test(head.value('imperialUnits') ?? '');
  const lastTime = findMeasure(records.at(-1)?.value('currentTime'), '') ?? 0;
  const ticksPerSecond = lastTime / records.length > LONGEST_STEP_S ? 1000 : 1;
  const isFreedive = (findMeasure(records[0]?.value('currentDepth'), '') ?? 0) > LEAST_SURFACE_MBAR;
  const surfaceMbar = findMeasure(head.value('startSurfacePressure'), '') || SEA_LEVEL_MBAR;
  const readDepth = (subject: string, text: string | null): number | null => {
    const value = entry.measure(subject, text);
    if (value === null) return null;
    return isFreedive ? roundTo((value - surfaceMbar) / MBAR_PER_METRE, 2) : toMetric(value, isImperial ? 'ft' : 'm');
  };

  const profile = new Profile(entry);
  const gasesBreathed: Gas[] = [];
  for (const record of records) {
    const o2Pct = findMeasure(record.value('fractionO2'), 'fraction');
    const hePct = findMeasure(record.value('fractionHe'), 'fraction') ?? 0;
    if (o2Pct && !isFreedive) gasesBreathed.push({ o2Pct: roundTo(o2Pct, 1), hePct: roundTo(hePct, 1) });
    for (const tank of TRANSMITTERS)
      profile.addPressure(tank, findMeasure(record.value(`tank${tank}pressurePSI`), 'psi'));
    profile.addTemperature(findMeasure(record.value('waterTemp'), isImperial ? 'F' : 'C'));
    const time = entry.measure('sample time', record.value('currentTime'));
    profile.addDepth(time && time / ticksPerSecond, readDepth('sample depth', record.value('currentDepth')));
  }

  const maxTime = entry.nonZero('duration', head.value('maxTime'));
  // Exports that count samples in seconds may count the dive in minutes.
  const isInMinutes = maxTime !== null && ticksPerSecond === 1 && maxTime * 30 < lastTime;
  return completeDive(
    {
      ...readStart(head.value('startDate'), hints, log),
      durationS: isInMinutes ? maxTime * 60 : maxTime,
      maxDepthM: isFreedive ? null : readDepth('maximum depth', head.value('maxDepth')) || null,
      gasesBreathed,
      number: entry.measure('dive number', head.value('number')),
      computerSerial: head.value('computerSerial'),
      computerModel: 'Shearwater',
    },
    profile,
    log,
  );
}

/** The XML that Shearwater Cloud writes for one dive. */
export function shearwaterFormat(log: Log, hints: DateHints): XmlFormat {
  return {
    notKept: NOT_KEPT_FIELDS,
    readDive: (dive, entry) => log.add(() => readDive(dive, hints, entry, log), entry),
  };
}
