export * from './credentials.ts';
export * from './personal-data.ts';
export * from './place.ts';
export * from './profile.ts';
export * from './session.ts';
