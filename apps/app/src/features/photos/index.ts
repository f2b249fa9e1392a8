export { PhotoGallery } from './photo-gallery.tsx';
export { PhotoStrip } from './photo-strip.tsx';
export { PhotosField } from './photos-field.tsx';
