import { DAY_S, HOUR_S, type Mail } from '../../infra/index.ts';

export const LINK_LIFE_S = { reset: HOUR_S, confirm: 7 * DAY_S };

const linkTo = (publicUrl: string, page: string, token: string): string => `${publicUrl}/${page}?token=${token}`;

// Neither mail holds anything that a user typed, so neither can carry a stranger's words to an address.

export function confirmationMail(publicUrl: string, to: string, token: string): Mail {
  return {
    to,
    subject: 'Confirm your e-mail address',
    text: [
      'Welcome to Scuba Diving Social. Open this link to confirm that this address is yours:',
      linkTo(publicUrl, 'confirm-email', token),
      `The link works for ${LINK_LIFE_S.confirm / DAY_S} days. If you did not create an account, ignore this e-mail.`,
    ].join('\n\n'),
  };
}

export function resetMail(publicUrl: string, to: string, token: string): Mail {
  return {
    to,
    subject: 'Reset your password',
    text: [
      'Open this link to choose a new password for Scuba Diving Social:',
      linkTo(publicUrl, 'reset-password', token),
      'The link works once, for an hour. If you did not ask for it, ignore this e-mail: your password is unchanged.',
    ].join('\n\n'),
  };
}
