export * from './byte-stream.ts';
export * from './framing.ts';
export * from './gatt.ts';
export * from './memory.ts';
export * from './retry.ts';
export * from './transport.ts';
