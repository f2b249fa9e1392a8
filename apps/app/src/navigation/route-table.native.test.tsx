import { RouteTable } from './route-table.ts';

const routes = [
  { name: 'SignIn', path: 'sign-in', access: 'signedOut' },
  { name: 'Welcome', path: 'welcome', access: 'onboarding' },
  { name: 'Log', path: 'log', tab: {} },
  { name: 'Dive', path: 'dives/:id', parent: 'Log' },
  { name: 'NewDive', path: 'dives/new', parent: 'Dive' },
  { name: 'Editor', path: 'dives/:id/edit', parent: 'Dive' },
  { name: 'Sites', path: 'sites', access: 'anyone', tab: {} },
  { name: 'Site', path: 'sites/:id', access: 'anyone', parent: 'Sites' },
  { name: 'NotFound', path: 'not-found', access: 'anyone' },
];

function opened(path, audience) {
  const table = new RouteTable(routes, audience);
  return table.stackFor(table.targetOf(path)).map((entry) => table.pathOf(entry.state?.routes[0] ?? entry));
}

test.each([
  ['signedIn', '/', ['/log']],
  ['signedIn', '/dives/7/edit?step=2', ['/log', '/dives/7', '/dives/7/edit?step=2']],
  ['signedIn', '/dives/new', ['/log', '/dives/new']],
  ['signedIn', '/sites/3/', ['/sites', '/sites/3']],
  ['signedIn', '/sign-in', ['/log']],
  ['signedIn', '/nowhere', ['/log', '/not-found']],
  ['signedIn', '/dives/%E0%A4%A', ['/log', '/not-found']],
  ['signedOut', '/dives/7', ['/sign-in']],
  ['signedOut', '/sites/3', ['/sign-in', '/sites', '/sites/3']],
  ['onboarding', '/log', ['/welcome']],
])('%s, %s opens %j', (audience, path, stack) => {
  expect(opened(path, audience)).toEqual(stack);
});

test('parameters survive the trip through a URL', () => {
  const table = new RouteTable(routes, 'signedIn');
  const target = { name: 'Dive', params: { id: 'a/b ?', search: 'raie & 100% mérou' } };
  expect(table.targetOf(table.pathOf(target))).toEqual(target);
});

test('a screen stands under the tab of its furthest parent', () => {
  expect(new RouteTable(routes, 'signedIn').tabOf('Editor')).toBe('Log');
});
