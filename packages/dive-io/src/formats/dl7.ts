import { wallClockSeconds } from '@scuba-social/core/common';
import { AIR_O2_PCT, type ImportedDive, type Tank } from '@scuba-social/core/logbook';
import { psiToBar, roundTo, tankLitres } from '@scuba-social/core/units';
import { completeDive, type StatedDive } from './reading/complete.ts';
import type { Entry } from './reading/entry.ts';
import { CUT_SHORT, type Log, type Steps, unreadable } from './reading/log.ts';
import { type FileUnit, findMeasure } from './reading/measures.ts';
import { NOT_KEPT } from './reading/not-kept.ts';
import { Profile } from './reading/profile.ts';
import { findStart, requireStart } from './reading/start.ts';
import { type Gas, makeTank } from './reading/tanks.ts';

// The positions of the fields in each segment.
const ZRH = { model: 2, serial: 3, depthUnit: 4, temperatureUnit: 6, pressureUnit: 7 };
const ZDH = { number: 2, start: 5, airTemperature: 6 };
const ZDP = { minutes: 1, depth: 2, gas: 3, po2: 4, ceiling: 7, temperature: 8, pressure: 10 };
const ZDT = { maxDepth: 3, end: 4, minTemperature: 5 };

const LINES_PER_STEP = 2000;

interface DiveSegments {
  recordHeader: string[];
  /** The application's own block that came before the dive. */
  reserved: string;
  header: string[];
  rows: string[];
  trailer: string[] | null;
}

type Units = Record<'depth' | 'temperature' | 'pressure', FileUnit>;

function readUnits(recordHeader: string[]): Units {
  const code = (field: number): string => recordHeader[field]?.trim().toUpperCase() ?? '';
  if (!/^(TH)?[FM]/.test(code(ZRH.depthUnit)))
    throw unreadable('The file does not say whether depths are in feet or metres.');
  return {
    depth: /^(TH)?F/.test(code(ZRH.depthUnit)) ? 'ft' : 'm',
    temperature: (['F', 'K'] as const).find((unit) => unit === code(ZRH.temperatureUnit)) ?? 'C',
    pressure: code(ZRH.pressureUnit).startsWith('PSI') ? 'psi' : 'bar',
  };
}

/** `1` is air and `2.32` is nitrox with 32% oxygen. */
function findGas(code: number): Gas | null {
  if (code === 1) return { o2Pct: AIR_O2_PCT, hePct: 0 };
  return code > 2 && code < 3 ? { o2Pct: roundTo((code - 2) * 100, 1), hePct: 0 } : null;
}

function readRows(rows: string[], units: Units, entry: Entry, log: Log): { profile: Profile; gasesBreathed: Gas[] } {
  const profile = new Profile(entry);
  const gasesBreathed: Gas[] = [];
  let lastMinutes = -1;
  for (const row of rows) {
    const fields = row.split('|');
    const minutes = entry.measure('sample time', fields[ZDP.minutes]);
    const depthM = entry.measure('sample depth', fields[ZDP.depth], units.depth);
    // Shearwater Cloud writes rows of zeros in mid-dive, at times already passed.
    if (depthM === 0 && minutes !== null && minutes <= lastMinutes) continue;
    lastMinutes = minutes ?? lastMinutes;
    const code = entry.nonZero('gas', fields[ZDP.gas]);
    const gas = code && findGas(code);
    if (gas) gasesBreathed.push(gas);
    else if (code) log.notKept.add('Gases other than air and nitrox');
    if (Number(fields[ZDP.po2])) log.notKept.add(NOT_KEPT.rebreather);
    if (Number(fields[ZDP.ceiling])) log.notKept.add(NOT_KEPT.deco);
    profile.addTemperature(entry.nonZero('sample temperature', fields[ZDP.temperature], units.temperature));
    profile.addPressure(0, entry.measure('sample pressure', fields[ZDP.pressure], units.pressure));
    profile.addDepth(minutes && minutes * 60, depthM);
  }
  return { profile, gasesBreathed };
}

/** The contents of each `<TAG>` in DiverLog+'s block, which only looks like XML. */
function tagged(block: string, tag: string): string[] {
  return block
    .split(`<${tag}>`)
    .slice(1)
    .map((rest) => rest.split(`</${tag}>`, 1)[0] ?? '');
}

/** One value of a list such as `GPS=[15.8,-61.6],MINTEMP=27`. */
function listed(list: string | undefined, key: string): string | null {
  const [, bracketed, bare] = new RegExp(`(?:^|,)${key}=(?:\\[([^\\]]{0,500})\\]|([^,]*))`).exec(list ?? '') ?? [];
  return (bracketed ?? bare)?.trim() || null;
}

function readReservedTank(list: string, units: Units, entry: Entry): Tank {
  const sizeText = listed(list, 'CYLSIZE') ?? '';
  const size = Number.parseFloat(sizeText) || null;
  const workingText = listed(list, 'WORKINGPRESSURE') ?? '';
  const working = Number.parseFloat(workingText) || null;
  const workingBar = working && /PSI/i.test(workingText) ? psiToBar(working) : working;
  // Both 0 and 20 stand for air here, which the samples then name.
  const o2Pct = findMeasure(listed(list, 'FO2'), '%') ?? 0;
  return makeTank({
    name: listed(list, 'CYLNAME'),
    volumeL: size && /CU ?FT/i.test(sizeText) ? workingBar && roundTo(tankLitres(size, workingBar), 1) : size,
    startBar: entry.nonZero('start pressure', listed(list, 'STARTPRESSURE'), units.pressure),
    endBar: entry.nonZero('end pressure', listed(list, 'ENDPRESSURE'), units.pressure),
    ...(o2Pct >= AIR_O2_PCT && { o2Pct, hePct: 0 }),
  });
}

function readReserved(block: string, units: Units, entry: Entry, log: Log): Partial<StatedDive> {
  if (!block.includes('<AQUALUNG>')) return {};
  const [location] = tagged(block, 'LOCATION');
  const [lat, lng] = listed(location, 'GPS')?.split(',') ?? [];
  if (Number(tagged(block, 'RATING')[0])) log.notKept.add(NOT_KEPT.rating);
  if (block.includes('<DTR>')) log.notKept.add(NOT_KEPT.deco);
  return {
    siteName: listed(location, 'DIVESITE') ?? listed(location, 'LOCNAME'),
    position: entry.position(lat, lng),
    tanks: tagged(block, 'TANK').map((list) => readReservedTank(list, units, entry)),
    notes: [...tagged(block, 'TITLE'), ...tagged(block, 'DIVEMEMO')].join('\n'),
    computerModel: tagged(block, 'PDC_MODEL')[0] ?? null,
  };
}

function readDive(
  { recordHeader, reserved, header, rows, trailer }: DiveSegments,
  entry: Entry,
  log: Log,
): ImportedDive {
  const units = readUnits(recordHeader);
  const start = requireStart(header[ZDH.start]);
  const end = findStart(trailer?.[ZDT.end] ?? '');
  const durationS = end ? wallClockSeconds(end.startAt) - wallClockSeconds(start.startAt) : 0;
  if (!end) {
    entry.flag(CUT_SHORT.entry);
    log.warnings.add(CUT_SHORT.file);
  }
  if (Number(header[ZDH.airTemperature])) log.notKept.add(NOT_KEPT.airTemperature);
  const { profile, gasesBreathed } = readRows(rows, units, entry, log);
  return completeDive(
    {
      ...start,
      durationS: durationS > 0 ? durationS : null,
      maxDepthM: entry.nonZero('maximum depth', trailer?.[ZDT.maxDepth], units.depth),
      waterTempC: entry.nonZero('water temperature', trailer?.[ZDT.minTemperature], units.temperature),
      gasesBreathed,
      number: findMeasure(header[ZDH.number], ''),
      computerSerial: recordHeader[ZRH.serial] ?? null,
      computerModel: recordHeader[ZRH.model] ?? null,
      ...readReserved(reserved, units, entry, log),
    },
    profile,
    log,
  );
}

export const isDl7 = (text: string): boolean => /^\s*(FSH|ZRH)\|/.test(text);

/** DAN's DL7 (`.zxu`, `.zxl`): a header, rows of samples and a trailer for each dive, all with `|` between fields. */
export function* readDl7(text: string, log: Log): Steps {
  let recordHeader: string[] = [];
  let reserved = '';
  let dive: DiveSegments | null = null;
  let lineCount = 0;
  const add = (segments: DiveSegments | null): void => {
    if (segments) log.add((entry) => readDive(segments, entry, log));
  };
  for (const match of text.matchAll(/[^\r\n]+/g)) {
    // Where the file stops in mid-line, the last field may be half a value.
    const isUnended = match.index + match[0].length === text.length;
    const line = (isUnended ? match[0].slice(0, match[0].lastIndexOf('|') + 1) : match[0]).trim();
    if (line.startsWith('|') || line.startsWith('ZDP{|')) {
      dive?.rows.push(line);
    } else if (line.startsWith('ZRH|')) {
      recordHeader = line.split('|');
    } else if (line.startsWith('ZDH|')) {
      add(dive);
      dive = { recordHeader, reserved, header: line.split('|'), rows: [], trailer: null };
      reserved = '';
    } else if (line.startsWith('ZDT|')) {
      if (dive) add({ ...dive, trailer: line.split('|') });
      else log.warnings.add('A dive without a header was left out.');
      dive = null;
    } else if (/^Z(PD|PA|DD|SR)\|/.test(line)) {
      log.notKept.add(NOT_KEPT.diver);
    } else if (!dive) {
      reserved += `${line}\n`;
    }
    if (++lineCount % LINES_PER_STEP === 0) yield match.index / text.length;
  }
  add(dive);
  if (log.dives.length === 0) log.warnings.add(CUT_SHORT.file);
}
