export { openHostedPage } from './open';
