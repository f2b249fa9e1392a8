export * from './buddy-score.ts';
export * from './friendship.ts';
export * from './person.ts';
