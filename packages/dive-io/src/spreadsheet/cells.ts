import { foldText, NEEDS_TEXT_MARK } from '@scuba-social/core/common';

const BLANK = /^([-–—?./ ]*|n\/?a|n\.a\.|k\. ?a\.|null|none|nan|unknown|#n\/a)$/i;
/** `(1.5)` and `1.5-`, as some number formats show -1.5. */
const ACCOUNTANTS_MINUS = /^(?:\(([\d.,]+)\)|([\d.,]+)-)$/;
/** No date, number or gas is this long, and the cap keeps every pattern's work small. */
const MAX_VALUE_LENGTH = 200;

/** A cell as a value to be parsed: folded, with plain digits and spaces. Empty where it says that nothing is known. */
export function plainCell(cell: string): string {
  const squeezed = cell
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .slice(0, MAX_VALUE_LENGTH);
  const plain = /^[ -~]*$/.test(squeezed)
    ? squeezed.toLowerCase()
    : foldText(squeezed.replace(/[º˚]/g, '°').normalize('NFKC')).replace(/[−–]/g, '-');
  return BLANK.test(plain) ? '' : plain.replace(ACCOUNTANTS_MINUS, '-$1$2');
}

/** The exact text of a cell that we exported. */
export function verbatimCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_TEXT_MARK.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** A cell as text for people to read. */
export function textCell(cell: string): string {
  const text = verbatimCell(cell.replaceAll('\0', '').trim())
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ');
  return /^([-–— ]*|n\/a|null)$/i.test(text) ? '' : text;
}

/** The middle value, which one typing error does not move. */
export function median(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}
