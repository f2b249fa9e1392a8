const SERVER = '^apps/server/src';
const APP = '^apps/app/src';
const TESTS = '(\\.test\\.tsx?$|/testing/)';

/** A layer imports only those after it. Files at the top of `src` wire the layers together. */
const SERVER_LAYERS = ['http', 'workflows', 'features', '(ledger|media)', 'access', 'infra'];

/** Forbids the imports that `from` and `to` describe. Tests may reach further. */
const forbid = (name, comment, from, to) => ({
  name,
  comment,
  severity: 'error',
  from: { ...from, pathNot: [TESTS, ...(from.pathNot ?? [])] },
  to,
});

module.exports = {
  forbidden: [
    forbid(
      'no-cycles',
      'Move what both sides need into a module of its own. Imports of types alone, and lazy ones, may form a cycle.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
    ),
    forbid('no-test-code', 'The product imports no test helper.', {}, { path: `^(apps|packages)/.*${TESTS}` }),

    ...SERVER_LAYERS.slice(1).map((layer, index) =>
      forbid(
        'server-layers',
        `Imports go one way: ${SERVER_LAYERS.join(', ')}.`,
        { path: `${SERVER}/${layer}/` },
        { path: `${SERVER}/(${SERVER_LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbid(
      'server-wiring',
      'Of the files that wire the server together, a layer needs only the Feature type.',
      { path: `${SERVER}/[^/]+/` },
      { path: `${SERVER}/[^/]+$`, pathNot: `${SERVER}/feature\\.ts$` },
    ),
    forbid(
      'notifications-only-listen',
      'Emit an event for notifications to consume.',
      { path: `${SERVER}/[^/]+/`, pathNot: [`${SERVER}/features/notifications/`] },
      { path: `${SERVER}/features/notifications/` },
    ),

    forbid(
      'features-through-index',
      'Another feature is entered through its index.ts.',
      { path: '^apps/([^/]+)/src/features/([^/]+)/' },
      { path: '^apps/$1/src/features/', pathNot: ['^apps/$1/src/features/$2/', '/features/[^/]+/index\\.tsx?$'] },
    ),
    forbid(
      'server-features-through-index',
      'A feature is entered through its index.ts.',
      { path: SERVER, pathNot: [`${SERVER}/features/`] },
      { path: `${SERVER}/features/`, pathNot: '/features/[^/]+/index\\.ts$' },
    ),

    forbid(
      'ui-knows-no-feature',
      'The design system is given its data as props.',
      { path: `${APP}/ui/` },
      { path: `${APP}/`, pathNot: `${APP}/(ui|platform)/` },
    ),
    forbid(
      'app-base-knows-no-feature',
      'Features build on the API client, the session and the device, not the other way round.',
      { path: `${APP}/(api|session|platform)/` },
      { path: `${APP}/features/` },
    ),

    forbid('app-stands-alone', 'Share code through a package.', { path: APP }, { path: '^apps/(?!app/)' }),
    forbid('server-stands-alone', 'Share code through a package.', { path: SERVER }, { path: '^apps/(?!server/)' }),
    forbid('packages-know-no-app', 'Apps import packages.', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'core-comes-first',
      'Core imports no other package.',
      { path: '^packages/core/' },
      { path: '^packages/(?!core/)' },
    ),
    forbid(
      'no-node-api',
      'This code runs on phones and in browsers.',
      { path: [APP, '^packages/[^/]+/src/'] },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'packages-use-no-react',
      'This code runs on the server too.',
      { path: '^packages/' },
      { path: 'node_modules/(@types/)?(react|expo)' },
    ),
  ],
  options: {
    parser: 'tsc',
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(dist|\\.expo|node_modules)/|\\.generated\\.' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.web.ts', '.web.tsx', '.ts', '.tsx', '.js'],
    },
  },
};
