export { HiringSection } from './board/hiring-section.tsx';
