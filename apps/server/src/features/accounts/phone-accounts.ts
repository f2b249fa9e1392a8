import { createHmac, randomInt } from 'node:crypto';
import { PHONE_CODE, PHONE_MESSAGE } from '@scuba-social/core/accounts';
import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { MINUTE_S, requireProvider, type Services, secondsFromNow } from '../../infra/index.ts';
import { SIGN_IN_LIMITS } from './limits.ts';

// better-auth's phone plugin is not used: it stores codes in clear, and needs a made-up address for each user.

const WRONG_CODE = 'That code is wrong. Check the message and try again.';
const DEAD_CODE = 'That code no longer works. Ask for a new one.';

const refusal = (field: string, message: string): AppError =>
  new AppError('invalid_input', message, { fields: { [field]: message } });

/** The E.164 form of a mobile number typed with its country code. Premium-rate numbers and landlines are refused. */
export function requireMobileNumber(typed: string): string {
  // A number copied from a phone's contacts comes wrapped in invisible direction marks.
  const plain = typed.replace(/\p{Cf}/gu, '').replace(/^\(?(00|\+)/, '+');
  const number = parsePhoneNumberFromString(plain, { extract: false });
  if (!number?.isValid() || number.ext) throw refusal('phone', PHONE_MESSAGE);
  return number.number;
}

/** Keyed with the server's secret, since a plain hash of six digits is undone by trying them all. */
const hashCode = (secret: string, phone: string, code: string): string =>
  createHmac('sha256', secret).update(`phone-code:${phone}:${code}`).digest('base64url');

/** A new code replaces the one before. */
export async function sendPhoneCode({ db, clock, config, limiter, providers }: Services, phone: string): Promise<void> {
  const sms = requireProvider(providers.sms, 'Phone sign-in');
  await limiter.consume(SIGN_IN_LIMITS.textSpacing, phone);
  await limiter.consume(SIGN_IN_LIMITS.textsByPhone, phone);

  const code = String(randomInt(10 ** PHONE_CODE.digits)).padStart(PHONE_CODE.digits, '0');
  const fresh = {
    codeHash: hashCode(config.secret, phone, code),
    attempts: 0,
    expiresAt: secondsFromNow(clock, PHONE_CODE.lifeMin * MINUTE_S),
  };
  await db
    .insertInto('phoneCodes')
    .values({ phone, ...fresh })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(fresh))
    .execute();

  const text = `${code} is your Scuba Diving Social code. It works for ${PHONE_CODE.lifeMin} minutes.`;
  await sms.send({ to: phone, text }).catch(async (error: unknown) => {
    // No code is on its way, so the user need not wait to try again.
    await limiter.reset(SIGN_IN_LIMITS.textSpacing, phone);
    throw error;
  });
}

/** The attempt is counted before the code is compared, and a right code is deleted, so neither can be raced. */
export async function spendCode({ db, clock, config }: Services, phone: string, code: string): Promise<void> {
  const counted = await db
    .updateTable('phoneCodes')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('phone', '=', phone)
    .where('attempts', '<', PHONE_CODE.attempts)
    .where('expiresAt', '>', clock.now())
    .returning('attempts')
    .executeTakeFirst();
  if (!counted) throw refusal('code', DEAD_CODE);

  const spent = await db
    .deleteFrom('phoneCodes')
    .where('phone', '=', phone)
    .where('codeHash', '=', hashCode(config.secret, phone, code))
    .returning('phone')
    .executeTakeFirst();
  if (!spent) throw refusal('code', counted.attempts < PHONE_CODE.attempts ? WRONG_CODE : DEAD_CODE);
}

/** Returns the id of the number's user, who is created on the first sign-in. */
export async function verifyPhoneCode(services: Services, phone: string, code: string): Promise<string> {
  await spendCode(services, phone, code);
  const user = await services.db
    .insertInto('users')
    .values({ id: newId(), displayName: '', phone, createdAt: services.clock.now() })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
