export { NewsOptIn } from './news/news-opt-in.tsx';
export { Placements } from './placements.tsx';
