import { installIfStale, prepare, ROOT } from './support/install.js';

// npm runs this when it packs the project or installs it elsewhere from git, and also after an install in the checkout.
const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
if (command === 'pack' || command === 'publish' || !`${startedIn}/`.startsWith(`${ROOT}/`)) {
  await installIfStale();
  await prepare(process.execPath, ['--import=tsx', 'scripts/build-package.ts']);
}
