export { PhotoGallery } from './photo-gallery.tsx';
export { PhotosField } from './photos-field.tsx';
