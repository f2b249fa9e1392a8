import { wallClockSeconds } from '../common/index.ts';
import { formatQuantity, type Quantity, type Units } from '../units/index.ts';
import type { Dive, Tank } from './dive.ts';

export const MAX_DEPTH_M = 350;
export const MAX_DURATION_MIN = 1440;
export const MAX_PHOTOS = 20;
export const BIN_DAYS = 30;

const EARLIEST_START = '1900-01-01T00:00:00';
const CLOCK_SLACK_S = 5 * 60;
/** With no known offset, a start is in the future only once it is so in the world's earliest zone. */
const EASTERNMOST_OFFSET_MIN = 14 * 60;

interface Range {
  label: string;
  quantity: Quantity;
  min: number;
  max: number;
}

const RANGES = {
  maxDepthM: { label: 'Max depth', quantity: 'depth', min: 0, max: MAX_DEPTH_M },
  avgDepthM: { label: 'Average depth', quantity: 'depth', min: 0, max: MAX_DEPTH_M },
  waterTempC: { label: 'Water temperature', quantity: 'temperature', min: -5, max: 55 },
  visibilityM: { label: 'Visibility', quantity: 'depth', min: 0, max: 300 },
  weightsKg: { label: 'Weights', quantity: 'weight', min: 0, max: 100 },
} satisfies Partial<Record<keyof Dive, Range>>;

const TANK_PRESSURE: Range = { label: 'Tank pressure', quantity: 'pressure', min: 0, max: 450 };
const MAX_TANK_L = 200;

export interface DiveProblem {
  /** The dotted path of the field at fault, such as `tanks.0.endBar`. */
  field: string;
  message: string;
}

export interface RuleContext {
  now: Date;
  /** The units in which messages state limits. */
  units: Units;
}

function* rangeProblems(field: string, value: number | null, range: Range, units: Units): Generator<DiveProblem> {
  if (value === null || (value >= range.min && value <= range.max)) return;
  const [min, max] = [range.min, range.max].map((limit) => formatQuantity(range.quantity, limit, units));
  yield { field, message: `${range.label} must be between ${min} and ${max}.` };
}

function* timingProblems({ startAt, utcOffsetMin, durationS }: Dive, now: Date): Generator<DiveProblem> {
  const startS = wallClockSeconds(startAt) - (utcOffsetMin ?? EASTERNMOST_OFFSET_MIN) * 60;
  if (startS > now.getTime() / 1000 + CLOCK_SLACK_S) {
    yield { field: 'startAt', message: 'A dive cannot start in the future.' };
  }
  if (startAt < EARLIEST_START) yield { field: 'startAt', message: 'The date is before 1900.' };
  if (durationS === null) yield { field: 'durationS', message: 'Bottom time is missing.' };
  else if (!(durationS >= 60 && durationS <= MAX_DURATION_MIN * 60)) {
    yield { field: 'durationS', message: 'Bottom time must be between 1 and 1,440 minutes.' };
  }
}

function* tankProblems(tank: Tank, path: string, units: Units): Generator<DiveProblem> {
  if (tank.volumeL !== null && !(tank.volumeL > 0 && tank.volumeL <= MAX_TANK_L)) {
    yield { field: `${path}.volumeL`, message: 'That is not a possible tank size.' };
  }
  yield* rangeProblems(`${path}.startBar`, tank.startBar, TANK_PRESSURE, units);
  yield* rangeProblems(`${path}.endBar`, tank.endBar, TANK_PRESSURE, units);
  if (tank.startBar !== null && tank.endBar !== null && tank.endBar > tank.startBar) {
    yield { field: `${path}.endBar`, message: 'End pressure cannot be above start pressure.' };
  }
  if (tank.o2Pct !== null && !(tank.o2Pct > 0 && tank.o2Pct <= 100)) {
    yield { field: `${path}.o2Pct`, message: 'Oxygen must be above 0 and at most 100%.' };
  } else if (tank.hePct !== null && !(tank.hePct >= 0 && tank.hePct + (tank.o2Pct ?? 0) <= 100)) {
    yield { field: `${path}.hePct`, message: 'Oxygen and helium must add up to at most 100%.' };
  }
}

/** Every rule that the dive breaks. Only a draft or a binned dive may be stored with any. */
export function findDiveProblems(dive: Dive, { now, units }: RuleContext): DiveProblem[] {
  const problems = [...timingProblems(dive, now)];
  for (const field of Object.keys(RANGES) as (keyof typeof RANGES)[]) {
    problems.push(...rangeProblems(field, dive[field], RANGES[field], units));
  }
  if (dive.maxDepthM === null) problems.push({ field: 'maxDepthM', message: 'Max depth is missing.' });
  else if (dive.avgDepthM !== null && dive.avgDepthM > dive.maxDepthM) {
    problems.push({ field: 'avgDepthM', message: 'Average depth cannot be deeper than max depth.' });
  }
  for (const [index, tank] of dive.tanks.entries()) problems.push(...tankProblems(tank, `tanks.${index}`, units));
  if (dive.photos.length > MAX_PHOTOS) {
    problems.push({ field: 'photos', message: `A dive holds up to ${MAX_PHOTOS} photos.` });
  }
  return problems;
}

/** Whether the dive has a number, counts in statistics and can be seen by others. */
export function isLogged(dive: Pick<Dive, 'draft' | 'binned'>): boolean {
  return !dive.draft && !dive.binned;
}

/** What stands in the way of storing the dive as it is. */
export function findBlockingProblem(dive: Dive, context: RuleContext): DiveProblem | undefined {
  return isLogged(dive) ? findDiveProblems(dive, context)[0] : undefined;
}
