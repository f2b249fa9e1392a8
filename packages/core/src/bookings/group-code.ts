import { newSpokenCode } from '../common/index.ts';

export const GROUP_CODE_LENGTH = 8;

export function newGroupCode(): string {
  return newSpokenCode(GROUP_CODE_LENGTH);
}
