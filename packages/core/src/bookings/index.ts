export * from './cancellation-policy.ts';
