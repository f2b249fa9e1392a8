import { copyFile, cp, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { POLICY_MARK } from '../apps/server/src/http/content-policy.ts';
import { ASSETS, bundleWeb } from './bundle-web.ts';
import { APP_FOLDER } from './support/expo.ts';
import { ROOT } from './support/install.js';

type SideFile = { bundle: string } | { copy: string };

/**
 * Workers and WebAssembly, which are loaded by address. Each is served at `/dist/NAME`, and is either bundled as a module
 * or copied from a path under the repository's root.
 */
const SIDE_FILES: Record<string, SideFile> = {
  'maplibre-worker.js': { bundle: 'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs' },
  'sql-worker.js': { bundle: 'apps/app/src/platform/sql/sql.worker.ts' },
  'wa-sqlite-async.wasm': { copy: 'node_modules/@journeyapps/wa-sqlite/dist/wa-sqlite-async.wasm' },
  'zxing_reader.wasm': { copy: 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm' },
};

const COMPRESSIBLE = /\.(html|js|mjs|css|json|webmanifest|svg|ttf|wasm)$/;
/** The highest quality takes twenty times as long to save a tenth more. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } };
const MAX_CACHED_FILE_BYTES = 10_000_000;

/** They go in the app's public folder, so that the development server has them too. */
export async function buildSideFiles(): Promise<void> {
  const folder = join(APP_FOLDER, 'public/dist');
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  for (const [name, file] of Object.entries(SIDE_FILES)) {
    const outfile = join(folder, name);
    if ('copy' in file) await copyFile(join(ROOT, file.copy), outfile);
    else await build({ entryPoints: [join(ROOT, file.bundle)], outfile, bundle: true, format: 'esm', minify: true });
  }
}

/** A new version waits until the user reloads into it, so that an open page never loses the chunks that it needs. */
async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    cacheId: POLICY_MARK,
    globDirectory: folder,
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    dontCacheBustURLsMatching: new RegExp(`^${ASSETS}/`),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|media)\//],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline: ${warnings.join(' ')}`);
}

async function precompress(folder: string): Promise<void> {
  const files = (await readdir(folder, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const path = join(folder, file);
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
    }),
  );
}

/** Builds the installable web app into dist/web. A failed build leaves the last good one in place. */
export async function buildWeb(): Promise<void> {
  const target = join(ROOT, 'dist/web');
  const draft = join(APP_FOLDER, 'dist/web');
  await buildSideFiles();
  await rm(draft, { recursive: true, force: true });
  await cp(join(APP_FOLDER, 'public'), draft, { recursive: true });
  const tags = await bundleWeb(draft);
  const page = join(draft, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags}\n</head>`));
  await writeServiceWorker(draft);
  await precompress(draft);
  await rm(target, { recursive: true, force: true });
  await mkdir(join(ROOT, 'dist'), { recursive: true });
  await rename(draft, target);
}
