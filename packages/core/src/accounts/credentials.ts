import * as z from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;
const EMAIL_LENGTH = 254;

export const PHONE_CODE = { digits: 6, lifeMin: 10, attempts: 5, resendAfterS: 30 } as const;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(EMAIL_LENGTH, 'This address is too long.')
  .check(z.email('Enter an e-mail address, such as name@example.com.'));

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters.`)
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);

export const PHONE_MESSAGE = 'Enter a mobile number with its country code, such as +44 7400 123456.';

/** A number as people type it. The server holds the numbering plans, and decides whether it is a real one. */
export const typedPhoneSchema = z.string().trim().min(1, PHONE_MESSAGE).max(40, PHONE_MESSAGE);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.').max(PASSWORD_LENGTH.max, 'This password is too long.'),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

/** The secret in a link sent by e-mail. */
export const linkTokenSchema = z
  .string()
  .regex(/^[\w.-]{1,1000}$/, 'This link is incomplete. Open it from the e-mail again.');

export const resetPasswordSchema = z.object({ token: linkTokenSchema, password: newPasswordSchema });

export const phoneCodeRequestSchema = z.object({ phone: typedPhoneSchema });

export const phoneSignInSchema = z.object({
  phone: typedPhoneSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${PHONE_CODE.digits}}$`), `Enter the ${PHONE_CODE.digits} digits from the message.`),
});
