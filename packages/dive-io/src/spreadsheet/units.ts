import { fahrenheitToCelsius, feetToMetres, poundsToKg, psiToBar, tankLitres } from '@scuba-social/core/units';

export type Quantity = 'length' | 'temperature' | 'pressure' | 'weight' | 'volume' | 'duration';

interface UnitInfo {
  quantity: Quantity;
  label: string;
  /** Matches the folded word. */
  spelling: RegExp;
  /** To metres, °C, bar, kilograms, litres or seconds. */
  toMetric(value: number): number;
}

const same = (value: number): number => value;
const times =
  (factor: number) =>
  (value: number): number =>
    value * factor;

/** A capacity in cubic feet holds at a working pressure, which is 3000 psi unless the sheet says otherwise. */
export const USUAL_WORKING_PSI = 3000;

const INFO = {
  m: { quantity: 'length', label: 'Metres', spelling: /^(m|mt|mts|msw|met(er|re|ro|ri)[sn]?)$/, toMetric: same },
  ft: {
    quantity: 'length',
    label: 'Feet',
    spelling: /^(ft|fsw|feet|foot|fuss|pieds?|pies|piedi|['’′])$/,
    toMetric: feetToMetres,
  },
  c: { quantity: 'temperature', label: '°C', spelling: /^((deg|o)?c|celsius)$/, toMetric: same },
  f: { quantity: 'temperature', label: '°F', spelling: /^((deg|o)?f|fahrenheit)$/, toMetric: fahrenheitToCelsius },
  bar: { quantity: 'pressure', label: 'bar', spelling: /^(b|bars?|bares)$/, toMetric: same },
  psi: { quantity: 'pressure', label: 'psi', spelling: /^psi[ag]?$/, toMetric: psiToBar },
  kg: { quantity: 'weight', label: 'Kilograms', spelling: /^(kgs?|kilos?|kilograms?)$/, toMetric: same },
  lb: { quantity: 'weight', label: 'Pounds', spelling: /^(lbs?|pounds?)$/, toMetric: poundsToKg },
  l: { quantity: 'volume', label: 'Litres', spelling: /^(l|ltr?|lit(er|re|ro|ri)s?)$/, toMetric: same },
  cuft: {
    quantity: 'volume',
    label: 'Cubic feet',
    spelling: /^(cuft|cu|cf|cft|ft3)$/,
    toMetric: (value: number): number => tankLitres(value, psiToBar(USUAL_WORKING_PSI)),
  },
  min: {
    quantity: 'duration',
    label: 'Minutes',
    spelling: /^(m|mn|mins?|minut(e[sn]?|os?|i)|m?mss|['’′])$/,
    toMetric: times(60),
  },
  s: {
    quantity: 'duration',
    label: 'Seconds',
    spelling: /^(s|secs?|sek|se[ck]ond(e?s|i|en)?|sekunden|segundos)$/,
    toMetric: same,
  },
  h: {
    quantity: 'duration',
    label: 'Hours',
    spelling: /^(h|hrs?|hours?|std|stunden|heures?|horas|ore|h?hmm)$/,
    toMetric: times(3600),
  },
  day: { quantity: 'duration', label: 'Fraction of a day', spelling: /^days$/, toMetric: times(86_400) },
} satisfies Record<string, UnitInfo>;

export type Unit = keyof typeof INFO;

export const UNITS: Record<Unit, UnitInfo> = INFO;
const UNIT_NAMES = Object.keys(INFO) as Unit[];

export function unitsOf(quantity: Quantity): Unit[] {
  return UNIT_NAMES.filter((unit) => UNITS[unit].quantity === quantity);
}

export function findUnit(word: string, quantity: Quantity): Unit | undefined {
  return UNIT_NAMES.find((unit) => UNITS[unit].quantity === quantity && UNITS[unit].spelling.test(word));
}

export function isUnitWord(word: string): boolean {
  return UNIT_NAMES.some((unit) => UNITS[unit].spelling.test(word));
}
