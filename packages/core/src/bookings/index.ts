export * from './booking.ts';
export * from './cancellation-policy.ts';
export * from './group-code.ts';
export * from './participant.ts';
export * from './pricing.ts';
export * from './status.ts';
