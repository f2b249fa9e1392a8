import { PHONE_CODE } from '@scuba-social/core/accounts';
import { DAY_S, HOUR_S, MINUTE_S, type RateLimit } from '../../infra/index.ts';

/** Those for a peer are wide, because a whole boat or resort shares one address. */
export const SIGN_IN_LIMITS = {
  attemptsByPeer: { name: 'sign-in.peer', max: 100, windowS: 10 * MINUTE_S },
  attemptsByEmail: {
    name: 'sign-in.email',
    max: 10,
    windowS: 15 * MINUTE_S,
    message: 'Too many attempts. Wait 15 minutes, or reset your password.',
  },
  signUpsByPeer: { name: 'sign-up.peer', max: 60, windowS: HOUR_S },
  mailsByPeer: { name: 'account-mail.peer', max: 30, windowS: HOUR_S },
  mailsByEmail: {
    name: 'account-mail.email',
    max: 5,
    windowS: HOUR_S,
    message: 'We have sent several e-mails already. Check your spam folder, or try again in an hour.',
  },
  textsByPeer: { name: 'phone-code.peer', max: 20, windowS: HOUR_S },
  textSpacing: {
    name: 'phone-code.spacing',
    max: 1,
    windowS: PHONE_CODE.resendAfterS,
    message: `A code is on its way. You can ask for another after ${PHONE_CODE.resendAfterS} seconds.`,
  },
  textsByPhone: {
    name: 'phone-code.phone',
    max: 8,
    windowS: DAY_S,
    message: 'Too many codes were sent to this number. Try again tomorrow.',
  },
} satisfies Record<string, RateLimit>;
