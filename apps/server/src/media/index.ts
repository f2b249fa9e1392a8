export { createMediaFeature } from './feature.ts';
export { fileKey, forgetPhotos } from './files.ts';
export * from './photo-parent.ts';
export { requirePhotos } from './queries.ts';
