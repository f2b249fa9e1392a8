import * as z from 'zod';
import { textSchema } from '../common/index.ts';

/** The pages that whoever runs a server can replace. */
export const PAGE_TITLES = {
  terms: 'Terms of use',
  rules: 'Community rules',
  privacy: 'Privacy',
  contact: 'Contact',
} as const;
export type PageName = keyof typeof PAGE_TITLES;
export const PAGE_NAMES = Object.keys(PAGE_TITLES) as PageName[];
export const pageNameSchema = z.enum(PAGE_NAMES);

export const MAX_PAGE_LENGTH = 100_000;
export const pageTextSchema = textSchema(MAX_PAGE_LENGTH).trim().min(1, 'The page is empty.');

export interface PageBlock {
  kind: 'heading' | 'item' | 'paragraph';
  text: string;
}

/** A line that starts with `#` is a heading, one with `-` or `*` a list item, and any other a paragraph. */
export function pageBlocks(text: string): PageBlock[] {
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  return lines.filter(Boolean).map((line) => {
    const [marker = '', hashes] = /^(?:(#+)|[-*])\s+/.exec(line) ?? [];
    if (marker === '') return { kind: 'paragraph', text: line };
    return { kind: hashes ? 'heading' : 'item', text: line.slice(marker.length) };
  });
}
