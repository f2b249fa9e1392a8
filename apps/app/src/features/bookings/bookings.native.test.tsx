import { jest } from '@jest/globals';
import { DEFAULT_CANCELLATION_POLICY } from '@scuba-social/core/bookings';
import { newId } from '@scuba-social/core/common';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { openApp } from '../../testing/open-app.tsx';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));

const standing = { status: 'deposit_paid', totalMinor: 10_000, paidMinor: 2500, balanceMinor: 7500, refundedMinor: 0 };
const booking = {
  ...standing,
  id: newId(),
  offeringId: newId(),
  operatorName: 'Lantern Divers',
  groupCode: 'ACDE3467',
  asOf: '2030-05-01T00:00:00.000Z',
  startAt: '2030-06-01T23:00:00.000Z',
  endAt: '2030-06-02T03:00:00.000Z',
  timeZone: 'Asia/Tokyo',
  terms: {
    title: 'Manta point',
    kind: 'trip',
    currency: 'JPY',
    priceMinor: 10_000,
    cancellationPolicy: DEFAULT_CANCELLATION_POLICY,
  },
  share: { ...standing, participantIds: [], heldUntil: null, options: [{ kind: 'balance', amountMinor: 7500 }] },
  participants: [],
  payments: [],
  refunds: [],
  claims: [],
};

beforeEach(() => {
  const answers = {
    [`/api/bookings/${booking.id}`]: booking,
    [`/api/bookings/${booking.id}/payments`]: { payment: { checkoutUrl: 'https://checkout.example/1' } },
    '/api/payments/checkout': { style: 'hosted' },
  };
  jest.mocked(fetch).mockImplementation(async ({ url }) => {
    const answer = answers[url.slice(url.indexOf('/api/'))];
    if (!answer) throw new TypeError('Network request failed');
    return new Response(JSON.stringify(answer), { headers: { 'content-type': 'application/json' } });
  });
});

test("hands a booking to the phone's calendar form and share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(`bookings/${booking.id}`);

  await userEvent.press(await screen.findByText('Add to device calendar'));
  await userEvent.press(screen.getByText('Share invitation'));

  const event = { title: 'Manta point', startDate: new Date(booking.startAt), timeZone: 'Asia/Tokyo' };
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalledWith(expect.objectContaining(event)));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('/join?code=ACDE3467') });
});

test('shows yen without decimals, and opens a hosted checkout in the browser sheet', async () => {
  await openApp(`bookings/${booking.id}/pay`);
  await screen.findByText(/We never see it/);

  await userEvent.press(screen.getByRole('button', { name: /^Pay \D*7,500$/ }));

  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith('https://checkout.example/1'));
});
