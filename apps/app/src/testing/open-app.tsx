import { jest } from '@jest/globals';
import type { Me } from '@scuba-social/core/accounts';
import { newId } from '@scuba-social/core/common';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Audience } from '../navigation/route-table.ts';
import { writeSavedSession } from '../session/saved-session.ts';
import { useSession } from '../session/store.ts';
import { App } from '../shell/app.tsx';

export function testDiver(changes: Partial<Me> = {}): Me {
  return {
    id: newId(),
    displayName: 'Test Diver',
    region: 'Cairns, Australia',
    lat: null,
    lng: null,
    experienceLevel: 'advanced',
    style: [],
    units: 'metric',
    defaultVisibility: 'private',
    divesBeforeLog: 0,
    suggestAsBuddy: true,
    role: 'diver',
    avatarPhotoId: null,
    operatorId: null,
    email: 'diver@example.com',
    emailConfirmed: true,
    phone: null,
    onboarded: true,
    createdAt: '2024-01-01T00:00:00.000Z',
    ...changes,
  };
}

/** Starts the real app from a link, with a new account and no server, and waits for a screen's heading. */
export async function openApp(path: string, audience: Audience = 'signedIn', { expired = false } = {}): Promise<void> {
  const me = testDiver({ onboarded: audience === 'signedIn' });
  const session = { me, sessionId: newId(), token: 'test-token', unsent: {}, expired };
  await writeSavedSession(audience === 'signedOut' ? null : session);
  useSession.setState(useSession.getInitialState());
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`scubasocial://${path}`);
  render(<App />);
  await screen.findAllByRole('heading');
}
