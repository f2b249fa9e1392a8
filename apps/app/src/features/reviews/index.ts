export { ReviewsSection } from './reviews-section.tsx';
export { formatRating, Stars } from './stars.tsx';
