import { jest } from '@jest/globals';
import { newId } from '@scuba-social/core/common';
import { DEFAULT_PRICES } from '@scuba-social/core/marketing';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp } from '../../testing/open-app.tsx';

test('offers a top-up on Android and none on iOS', async () => {
  const shop = { id: newId(), role: 'owner', currency: 'USD', timeZone: 'UTC' };
  const answers = {
    '/api/settings': { flags: { campaigns_payg: true }, marketingPrices: DEFAULT_PRICES },
    [`/api/operators/${shop.id}`]: shop,
    [`/api/operators/${shop.id}/wallet`]: { balanceMinor: 1000, latestTopUp: null, subscriberCount: 0 },
  };
  jest.mocked(fetch).mockImplementation(async ({ url }) => {
    const answer = answers[url.slice(url.indexOf('/api/'))];
    if (!answer) throw new TypeError('Network request failed');
    return new Response(JSON.stringify(answer), { headers: { 'content-type': 'application/json' } });
  });

  await openApp(`business/${shop.id}/marketing`);

  await screen.findByText(/^Pay as you go/);
  expect(screen.queryByText(/^Featured listing/)).toBeNull();
  expect(screen.queryAllByText('Top up')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
