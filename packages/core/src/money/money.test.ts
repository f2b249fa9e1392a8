import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, MAX_AMOUNT_MINOR, parseTypedAmount, percentOf, plainAmount, splitAmount } from './index.ts';

test.each([
  [20_000, 'USD', 'en-US', '$200.00'],
  [123_456, 'EUR', 'de-DE', '1.234,56 €'],
  [2500, 'JPY', 'en-US', '¥2,500'],
  [12_345, 'OMR', 'en-US', 'OMR 12.345'],
  [150, 'ALL', 'en-US', 'ALL 1.50'],
])('shows %i %s in %s as %s', (amountMinor, currency, locale, shown) => {
  expect(formatMoney(amountMinor, currency, locale).replace(/\s/g, ' ')).toBe(shown);
});

test.each([
  ['200', 'USD', 20_000],
  ['19.99', 'USD', 1999],
  ['18,5', 'EUR', 1850],
  ['.5', 'USD', 50],
  ['1,200', 'USD', 120_000],
  ['1.200,50', 'EUR', 120_050],
  [' 1 200.50 ', 'USD', 120_050],
  ['1.500.000', 'IDR', 150_000_000],
  ['10,000', 'JPY', 10_000],
  ['12.345', 'OMR', 12_345],
  ['', 'USD', null],
  ['10.5', 'JPY', Number.NaN],
  ['0.125', 'USD', Number.NaN],
  ['1,200,50', 'USD', Number.NaN],
  ['-5', 'USD', Number.NaN],
  ['1e3', 'USD', Number.NaN],
  ['.', 'USD', Number.NaN],
])('reads "%s" in %s as %s', (text, currency, amountMinor) => {
  expect(parseTypedAmount(text, currency)).toBe(amountMinor);
});

const amounts = fc.maxSafeNat().map((value) => value % MAX_AMOUNT_MINOR);

test('reads back any amount that it writes', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom('USD', 'JPY', 'KWD'), (amountMinor, currency) => {
      expect(parseTypedAmount(plainAmount(amountMinor, currency), currency)).toBe(amountMinor);
    }),
  );
});

test('rounds a percentage half up', () => {
  const quarters = (currency, amounts) => amounts.map((amountMinor) => percentOf(amountMinor, 25, currency));

  expect(quarters('USD', [2, 1001, 1002, 10_000])).toEqual([1, 250, 251, 2500]);
  expect(quarters('OMR', [10_010, 10_020, 37_500])).toEqual([2500, 2510, 9380]);
});

test.each([
  ['USD', 1],
  ['OMR', 10],
])('splits %s into steps of %i that add up and never pass their weight', (currency, step) => {
  fc.assert(
    fc.property(fc.array(amounts, { minLength: 1, maxLength: 50 }), fc.nat(100), (steps, percent) => {
      const prices = steps.map((count) => count * step);
      const amountMinor = percentOf(
        prices.reduce((a, b) => a + b),
        percent,
        currency,
      );
      const parts = splitAmount(amountMinor, prices, currency);
      expect(parts.reduce((a, b) => a + b)).toBe(amountMinor);
      expect(parts.every((part, index) => part >= 0 && part <= prices[index] && part % step === 0)).toBe(true);
    }),
  );
});
