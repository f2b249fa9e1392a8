import * as z from 'zod';

/** Every failure that the API reports, with its HTTP status and the wording used when the thrower gives none. */
export const ERRORS = {
  invalid_input: { status: 400, message: 'Check what you entered and try again.' },
  unauthenticated: { status: 401, message: 'Sign in to continue.' },
  not_allowed: { status: 403, message: 'Not allowed' },
  not_found: { status: 404, message: 'Not found' },
  conflict: { status: 409, message: 'This has changed. Reload and try again.' },
  not_enough_seats: { status: 409, message: 'There are not enough seats left.' },
  too_large: { status: 413, message: 'That is too large.' },
  rate_limited: { status: 429, message: 'Too many attempts. Wait a little and try again.' },
  internal: { status: 500, message: 'Something went wrong on our side. Try again.' },
  not_set_up: { status: 503, message: 'This is not set up on this server.' },
  unavailable: { status: 503, message: "We can't reach the server. Try again." },
  storage_full: { status: 507, message: 'Storage is full. Nothing was saved.' },
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
    message: z.string(),
    /** A message for each faulty field, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A failure whose message is fit to show to the user. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;

  constructor(code: ErrorCode, message?: string, options: { fields?: Record<string, string>; cause?: unknown } = {}) {
    super(message ?? ERRORS[code].message, { cause: options.cause });
    this.code = code;
    this.fields = options.fields;
  }
}
