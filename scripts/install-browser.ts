import { installChromiumIfMissing } from './support/chromium.ts';

installChromiumIfMissing();
