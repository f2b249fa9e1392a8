import { installIfStale } from './support/install.js';

await installIfStale();
