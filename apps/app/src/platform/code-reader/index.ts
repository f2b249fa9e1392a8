export { prepareCodeReader } from './prepare';
