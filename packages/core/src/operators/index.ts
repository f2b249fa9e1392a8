export * from './locale.ts';
export * from './operator.ts';
export * from './staff.ts';
