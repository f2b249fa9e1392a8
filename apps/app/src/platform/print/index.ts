export { printHtml } from './print';
