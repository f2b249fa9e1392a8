import type { Entry } from '../reading/entry.ts';

const CLOCK = /^(?:(\d{1,6}):)?(\d{1,6})(?::(\d{1,6})|[.,](\d+))?\s*(?:min)?$/;

/** `52:30 min`, `1:02:30` or a bare number of minutes. */
export function readSeconds(subject: string, text: string | undefined, entry: Entry): number | null {
  if (!text) return null;
  const [, first, second, third, decimals] = CLOCK.exec(text.trim()) ?? [];
  if (second === undefined) return entry.flagUnreadable(subject, text);
  if (first === undefined) return Number(`${second}.${decimals ?? 0}`) * 60;
  const lead = Number(first) * 60 + Number(second);
  return third === undefined ? lead : lead * 60 + Number(third);
}
