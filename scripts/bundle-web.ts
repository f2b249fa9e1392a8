import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build, type Metafile, type Plugin } from 'esbuild';
import { APP_FOLDER } from './support/expo.ts';

/** Everything in it has a hash of its content in its name. */
export const ASSETS = 'assets';
const ENTRY = 'index.ts';

/** expo-font imports this for rendering on a server, and never calls it in a browser. */
const withoutAsyncHooks: Plugin = {
  name: 'without-async-hooks',
  setup(bundler) {
    bundler.onResolve({ filter: /^node:async_hooks$/ }, ({ path }) => ({ path, namespace: 'empty' }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {}' }));
  },
};

const urlOf = (output: string): string => `/${ASSETS}/${basename(output)}`;

/** An output and all that it imports before it can run. */
function withImports(outputs: Metafile['outputs'], output: string, found = new Set<string>()): Set<string> {
  if (found.has(output)) return found;
  found.add(output);
  for (const { path, kind } of outputs[output]?.imports ?? []) {
    if (kind === 'import-statement') withImports(outputs, urlOf(path), found);
  }
  return found;
}

/**
 * Bundles the app for browsers into `folder`, and gives the tags that load it.
 *
 * Metro serves development and the phones. It is not used here because it keeps unused exports, and moves whatever two
 * lazy screens share into the entry bundle, which then grows with every feature.
 */
export async function bundleWeb(folder: string): Promise<string> {
  const { version } = JSON.parse(await readFile(join(APP_FOLDER, 'package.json'), 'utf8')) as { version: string };
  const env = { NODE_ENV: 'production', EXPO_OS: 'web', APP_MANIFEST: JSON.stringify({ version }) };
  const { metafile } = await build({
    absWorkingDir: APP_FOLDER,
    entryPoints: [ENTRY],
    outdir: join(folder, ASSETS),
    publicPath: `/${ASSETS}`,
    entryNames: 'app-[hash]',
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: ['es2022', 'safari16'],
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['browser', 'module', 'main'],
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx', '.ttf': 'file', '.png': 'file' },
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{}',
      ...Object.fromEntries(Object.entries(env).map(([name, value]) => [`process.env.${name}`, JSON.stringify(value)])),
    },
    plugins: [withoutAsyncHooks],
    logLevel: 'error',
  });

  const outputs = Object.fromEntries(Object.entries(metafile.outputs).map(([output, facts]) => [urlOf(output), facts]));
  const [entry, facts] = Object.entries(outputs).find(([, { entryPoint }]) => entryPoint === ENTRY) ?? [];
  if (!entry) throw new Error('The bundle has no entry.');
  const [, ...imports] = withImports(outputs, entry);
  const fonts = Object.keys(outputs).filter((url) => url.endsWith('.ttf'));
  return [
    `<script type="module" src="${entry}"></script>`,
    ...imports.map((url) => `<link rel="modulepreload" href="${url}" />`),
    ...fonts.map((url) => `<link rel="preload" as="font" href="${url}" crossorigin />`),
    ...(facts?.cssBundle ? [`<link rel="stylesheet" href="${urlOf(facts.cssBundle)}" />`] : []),
  ].join('\n');
}
