import { jest } from '@jest/globals';
import { newId } from '@scuba-social/core/common';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openApp, testDiver } from '../../testing/open-app.tsx';

test('a phone keeps its token in the keychain, sends it as a bearer header, and drops it with no signal', async () => {
  const session = { sessionId: newId(), me: testDiver(), token: 'phone-token' };
  const requests: Request[] = [];
  jest.mocked(fetch).mockImplementation(async (request: Request) => {
    requests.push(request);
    if (!request.url.endsWith('/api/auth/sign-in')) throw new TypeError('Network request failed');
    expect(await request.json()).toMatchObject({ transport: 'bearer' });
    return new Response(JSON.stringify(session));
  });
  await openApp('settings', 'signedOut');

  await userEvent.paste(screen.getByLabelText('E-mail'), 'diver@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'a long safety stop');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Imperial' }));

  await waitFor(() => expect(requests.some(({ method }) => method === 'PATCH')).toBe(true));
  expect(requests.find(({ method }) => method === 'PATCH')?.headers.get('authorization')).toBe('Bearer phone-token');
  expect(await SecureStore.getItemAsync('scuba.session')).toContain('phone-token');

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText(/made offline will be lost/);
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByTestId('screen-SignIn')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('scuba.session')).toBeNull();
});
