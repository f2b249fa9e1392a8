export { secureStorage } from './storage';
