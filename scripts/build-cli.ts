import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { type BuildOptions, build, type Plugin } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './support/install.js';

/** The folder from whose node_modules Node would load the package. */
function findHost(name: string, from: string): string | undefined {
  if (existsSync(join(from, 'node_modules', name))) return from;
  return dirname(from) === from ? undefined : findHost(name, dirname(from));
}

/** Leaves out what dist/ can import at run time. Our workspaces, and packages that npm nested in one, are bundled. */
const externalPackages: Plugin = {
  name: 'external-packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^[@\w]/ }, ({ path, resolveDir }) => {
      // The bundler drops the attribute that Node requires on an import of JSON.
      if (path.endsWith('.json')) return undefined;
      const name = path.split('/', path.startsWith('@') ? 2 : 1).join('/');
      const isHoisted = findHost(name, resolveDir) === ROOT;
      return isHoisted && !name.startsWith('@scuba-social/') ? { external: true } : undefined;
    });
  },
};

const DESTINATIONS = {
  checkout: { plugins: [externalPackages] },
  // An installed package gets only the root manifest's dependencies: those with native code or files of their own.
  package: {
    external: Object.keys(manifest.dependencies),
    banner: {
      js: "import { createRequire as __createRequire } from 'node:module'; const require = __createRequire(import.meta.url);",
    },
  },
} satisfies Record<string, BuildOptions>;

/** Bundles the `scuba-social` command and the server, one chunk for each lazily loaded command. */
export async function buildCli(outdir: string, destination: keyof typeof DESTINATIONS = 'checkout'): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['./apps/cli/src/main.ts'],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    sourcesContent: false,
    logLevel: 'warning',
    ...DESTINATIONS[destination],
  });
}
