import { currencyDecimals, minorPerUnit } from './currency.ts';

/** "$200.00", "200,00 €" or "¥10,000", in the device's locale unless one is given. */
export function formatMoney(amountMinor: number, currency: string, locale?: string): string {
  const decimals = currencyDecimals(currency);
  // Intl leaves out the decimals of some currencies that have them. That suits a whole amount, and would round any other.
  const isWhole = decimals > 0 && amountMinor % minorPerUnit(currency) === 0;
  const digits = isWhole ? {} : { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  return new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits }).format(
    amountMinor / minorPerUnit(currency),
  );
}

/** "200.00", with no symbol or grouping: for an input's first value, and for spreadsheets. */
export function plainAmount(amountMinor: number, currency: string): string {
  return (amountMinor / minorPerUnit(currency)).toFixed(currencyDecimals(currency));
}

const GROUPED = /^[1-9]\d{0,2}(?:([.,])\d{3})(?:\1\d{3})*$/;

/**
 * Reads a typed amount as minor units. A point or a comma marks the decimals, and the other may group thousands.
 * A blank is null. Anything else that is not exactly an amount in this currency is NaN: nothing is rounded.
 */
export function parseTypedAmount(text: string, currency: string): number | null {
  const typed = text.replace(/[\s'’]/g, '');
  if (typed === '') return null;
  const decimals = currencyDecimals(currency);
  const mark = decimals > 0 ? new RegExp(`([.,])(\\d{0,${decimals}})$`).exec(typed) : null;
  const units = typed.slice(0, mark?.index);
  const groupMark = GROUPED.exec(units)?.[1];
  const isReadable = groupMark ? groupMark !== mark?.[1] : /^\d*$/.test(units) && /\d/.test(typed);
  if (!isReadable) return Number.NaN;
  return Number(units.replace(/\D/g, '') + (mark?.[2] ?? '').padEnd(decimals, '0'));
}
