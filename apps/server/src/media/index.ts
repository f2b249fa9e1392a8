export { createMediaFeature } from './feature.ts';
export * from './photo-parent.ts';
export { requirePhotos } from './queries.ts';
