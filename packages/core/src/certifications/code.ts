import { newSpokenCode, normalizeCode } from '../common/index.ts';

/** 95 bits, which nobody guesses. */
export const CARD_CODE_LENGTH = 21;

/** A card's `qrToken`. The QR code holds this and nothing else. */
export const newCardCode = (): string => newSpokenCode(CARD_CODE_LENGTH);

/** In three groups, for reading out. */
export const formatCardCode = (code: string): string => code.replace(/(.{7})(?=.)/g, '$1 ');

/** The `qrToken` in what was scanned, typed or pasted, if that can be one. */
export function readCardCode(text: string): string | undefined {
  const code = normalizeCode(text);
  return code.length === CARD_CODE_LENGTH ? code : undefined;
}
