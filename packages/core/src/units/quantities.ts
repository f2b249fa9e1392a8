import * as z from 'zod';
import {
  celsiusToFahrenheit,
  fahrenheitToCelsius,
  KG_PER_POUND,
  KM_PER_MILE,
  LITRES_PER_CUBIC_FOOT,
  METRES_PER_FOOT,
  PSI_PER_BAR,
  psiToBar,
  roundTo,
  tankLitres,
} from './conversion.ts';

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export interface Unit {
  symbol: string;
  decimals: number;
  fromMetric(value: number): number;
  toMetric(value: number): number;
}

function scaled(symbol: string, decimals: number, metricPerUnit = 1): Unit {
  return { symbol, decimals, fromMetric: (value) => value / metricPerUnit, toMetric: (value) => value * metricPerUnit };
}

/** The working pressure at which a tank's size is given in cubic feet. */
export const TANK_WORKING_PSI = 3000;

const QUANTITIES = {
  depth: { metric: scaled('m', 1), imperial: scaled('ft', 0, METRES_PER_FOOT) },
  distance: { metric: scaled('km', 0), imperial: scaled('mi', 0, KM_PER_MILE) },
  temperature: {
    metric: scaled('°C', 1),
    imperial: { symbol: '°F', decimals: 0, fromMetric: celsiusToFahrenheit, toMetric: fahrenheitToCelsius },
  },
  pressure: { metric: scaled('bar', 0), imperial: scaled('psi', 0, 1 / PSI_PER_BAR) },
  weight: { metric: scaled('kg', 1), imperial: scaled('lb', 1, KG_PER_POUND) },
  tankSize: { metric: scaled('L', 1), imperial: scaled('cu ft', 0, tankLitres(1, psiToBar(TANK_WORKING_PSI))) },
  sac: { metric: scaled('L/min', 1), imperial: scaled('cu ft/min', 2, LITRES_PER_CUBIC_FOOT) },
} satisfies Record<string, Record<Units, Unit>>;

export type Quantity = keyof typeof QUANTITIES;

export function unitOf(quantity: Quantity, units: Units): Unit {
  return QUANTITIES[quantity][units];
}

/** A stored metric value as the number that the user sees. */
export function displayValue(quantity: Quantity, metricValue: number, units: Units): number {
  const unit = unitOf(quantity, units);
  return roundTo(unit.fromMetric(metricValue), unit.decimals);
}

/** `30.48` as "30.5 m" or "100 ft". */
export function formatQuantity(quantity: Quantity, metricValue: number, units: Units): string {
  return `${displayValue(quantity, metricValue, units).toLocaleString()} ${unitOf(quantity, units).symbol}`;
}

/**
 * Reads a typed number, with a point or a comma for decimals. A blank is unknown (`null`); anything else unreadable is NaN.
 * `thousands` is for a figure that never has three decimals, so that "3,000" psi is three thousand.
 */
export function parseTypedNumber(text: string, { thousands = false }: { thousands?: boolean } = {}): number | null {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  if (plain === '') return null;
  if (thousands && /^[1-9]\d{0,2}[. ]\d{3}$/.test(plain)) return Number(plain.replace(/\D/, ''));
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : Number.NaN;
}
