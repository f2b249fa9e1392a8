import type { Config } from '../infra/index.ts';

/**
 * The service worker keeps pages with the policy that they came with. The build names its cache by this mark, and the
 * server replaces it, so that a change of policy reaches installed apps as an update.
 */
export const POLICY_MARK = 'CONTENT_POLICY_HASH';

const SELF = "'self'";
const NONE = "'none'";

/** Code comes only from this server, and the only other hosts that the app may reach are the map's. */
export function contentPolicy({
  mapStyleUrl,
  mapOrigins,
}: Pick<Config, 'mapStyleUrl' | 'mapOrigins'>): Record<string, string[]> {
  const map = [...(mapStyleUrl ? [new URL(mapStyleUrl).origin] : []), ...mapOrigins];
  // Photos that are being edited or wait to be sent, and the bundled map.
  const madeOnDevice = ['blob:', 'data:'];
  return {
    defaultSrc: [SELF],
    // SQLite is WebAssembly.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    // React Native for Web writes its styles at run time.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, ...madeOnDevice, ...map],
    connectSrc: [SELF, ...madeOnDevice, ...map],
    formAction: [SELF],
    frameAncestors: [NONE],
    objectSrc: [NONE],
    baseUri: [NONE],
  };
}
