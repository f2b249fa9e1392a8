import { newId } from '@scuba-social/core/common';
import { screen, userEvent } from '@testing-library/react-native';
import { reportCrash } from '../telemetry/index.ts';
import { openApp } from '../testing/open-app.tsx';
import { routes } from './registry.ts';

jest.mock('../telemetry/index.ts');
beforeEach(() => reportCrash.mockClear());

test.each(routes)('$name opens from a link with no server', async ({ name, path, access = 'signedIn' }) => {
  await openApp(path.replace(/:\w+\??/g, newId()), access === 'anyone' ? 'signedOut' : access, {
    expired: name === 'SignInAgain',
  });

  expect(reportCrash.mock.calls.map(([error]) => `${error.message}\n${error.stack}`)).toEqual([]);
  expect(screen.getByTestId(`screen-${name}`)).toBeOnTheScreen();
});

test('Back from a link to nowhere leads home', async () => {
  await openApp('no/such/page');
  expect(screen.getByText('Nothing down here')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByTestId(`screen-${routes.find((route) => route.tab).name}`)).toBeOnTheScreen();
});
