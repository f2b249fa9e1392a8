export * from './application.ts';
export * from './job.ts';
export * from './languages.ts';
export * from './profile.ts';
export * from './profile-attachment.ts';
export * from './search.ts';
