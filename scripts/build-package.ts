import { rm } from 'node:fs/promises';
import { buildCli } from './build-cli.ts';
import { buildIfStale, outputFolder, stampFile } from './support/builds.ts';

await buildIfStale('web');
// The checkout makes its own bundle again when it next needs one.
await rm(stampFile('cli'), { force: true });
await buildCli(outputFolder('cli'), 'package');
