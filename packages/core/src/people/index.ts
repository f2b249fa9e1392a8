export * from './friendship.ts';
export * from './person.ts';
