export { MapView } from './map-view.tsx';
export { formatPosition, PositionField } from './position-field.tsx';
export type { MapPin } from './types.ts';
