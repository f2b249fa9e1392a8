export * from './feed.ts';
export * from './post.ts';
