import { type Position, positionSchema } from '@scuba-social/core/common';
import { MAX_ORIGIN_PROBLEMS } from '@scuba-social/core/logbook';
import { type FileUnit, parseMeasure } from './measures.ts';

type Text = string | null | undefined;

const QUOTED_LENGTH = 40;

/** A value from a file, short and on one line, for a message. */
export function quote(text: string): string {
  return `"${text
    .trim()
    .slice(0, QUOTED_LENGTH)
    .replace(/[\s\p{Cc}]+/gu, ' ')}"`;
}

/** Reads the values of one dive, and remembers those that made no sense. */
export class Entry {
  private readonly problemsBySubject = new Map<string, string>();

  get problems(): string[] {
    return [...this.problemsBySubject.values()].slice(0, MAX_ORIGIN_PROBLEMS);
  }

  /** Only the first problem of a subject is kept, so that a broken sensor makes one and not thousands. */
  flag(problem: string, subject: string = problem): void {
    if (!this.problemsBySubject.has(subject)) this.problemsBySubject.set(subject, problem);
  }

  flagUnreadable(subject: string, text: string): null {
    this.flag(`The ${subject} ${quote(text)} could not be read.`, subject);
    return null;
  }

  measure(subject: string, text: Text, unit: FileUnit = ''): number | null {
    const value = parseMeasure(text, unit);
    return Number.isNaN(value) ? this.flagUnreadable(subject, text ?? '') : value;
  }

  /** For the many fields in which exporters write 0 for unknown. */
  nonZero(subject: string, text: Text, unit: FileUnit = ''): number | null {
    return parseMeasure(text, '') === 0 ? null : this.measure(subject, text, unit) || null;
  }

  position(lat: Text, lng: Text): Position | null {
    const position = { lat: this.measure('latitude', lat), lng: this.measure('longitude', lng) };
    if (position.lat === null || position.lng === null) return null;
    return positionSchema.safeParse(position).data ?? this.flagUnreadable('position', `${lat} ${lng}`);
  }
}
