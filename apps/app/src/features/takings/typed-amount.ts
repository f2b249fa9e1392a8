import { parseTypedAmount } from '@scuba-social/core/money';
import * as z from 'zod';

/** Text as typed, to minor units. What is no amount becomes NaN, which the schema that follows refuses. */
export function typedAmountSchema(currency: string): z.ZodType<number, string> {
  return z.string().transform((text) => {
    const sign = text.trim().startsWith('-') ? -1 : 1;
    return sign * (parseTypedAmount(text.replace(/^\s*-/, ''), currency) ?? Number.NaN);
  });
}
