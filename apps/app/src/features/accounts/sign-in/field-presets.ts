import { PASSWORD_LENGTH } from '@scuba-social/core/accounts';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD = { ...VERBATIM, label: 'E-mail', inputMode: 'email', autoComplete: 'email' } as const;

export const PASSWORD_FIELD = {
  ...VERBATIM,
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
} as const;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: `At least ${PASSWORD_LENGTH.min} characters.`,
} as const;
