import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { meSchema } from './profile.ts';

/**
 * Names the account that a request is made for. Browser tabs share one cookie, so the server refuses a mismatch:
 * a tab left open cannot send one account's data under another's sign-in.
 */
export const ACCOUNT_HEADER = 'x-account-id';
/** The same for the socket, to which a browser cannot add a header. */
export const ACCOUNT_PARAM = 'account';

/**
 * A browser holds its token in two halves. Scripts cannot read the first. They can delete the second, which is how a
 * browser signs out with no connection.
 */
export const SESSION_COOKIES = { hidden: 'scuba_session', removable: 'scuba_signed_in' } as const;

/** Browsers take their token as cookies; phones and scripts take it in the reply and send it as a bearer header. */
export const transportSchema = z.enum(['cookie', 'bearer']);
export type Transport = z.infer<typeof transportSchema>;

/** `sessionId` can end the session and do nothing else, so a device may keep it after dropping the token. */
export const sessionSchema = z.object({ sessionId: idSchema, me: meSchema });
export type Session = z.infer<typeof sessionSchema>;

export const newSessionSchema = sessionSchema.extend({ token: z.string().optional() });
export type NewSession = z.infer<typeof newSessionSchema>;
