import * as z from 'zod';
import { LIMITS } from './limits.ts';

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

/** Anything a user writes. */
export function textSchema(maxLength: number = LIMITS.textLength) {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`)
    .refine((text) => text.search(UNSTORABLE) < 0, 'This contains a character that cannot be saved.');
}

export const nameSchema = textSchema(LIMITS.nameLength);

/** Makes text from a file fit `textSchema(maxLength)`. */
export function toStorableText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(UNSTORABLE, '');
}

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};

/** The form in which text is searched: lower case, without accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøđðłıþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** The folded words of a text, for matching by prefix. */
export function searchWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}

/** The starts that make a spreadsheet program run a cell, and the apostrophe with which we mark such a cell as text. */
export const NEEDS_TEXT_MARK = /^(\s*[=+\-@＝＋－＠]|['\t\r\n]|\s+$)/;
