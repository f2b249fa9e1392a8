import { jest } from '@jest/globals';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { openApp } from '../../testing/open-app.tsx';

jest.mock('@maplibre/maplibre-react-native', () =>
  Object.fromEntries(['Map', 'Camera', 'GeoJSONSource', 'Layer', 'Marker'].map((name) => [name, `MapLibre${name}`])),
);

async function openMap() {
  await openApp('sites?q=taveuni');
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: { width: 400, height: 300 } } });
  return screen.findByLabelText('Map of dive sites');
}

test('with no server, the map shows bundled sites across 180° and narrows the list as it moves', async () => {
  const map = await openMap();
  expect(screen.getByText('3 sites')).toBeOnTheScreen();

  const view = { center: [-179.8, -16.7], zoom: 12, bounds: [179.935, -17, -179.6, -16.5], userInteraction: true };
  await act(() => map.props.onRegionDidChange({ nativeEvent: view }));
  expect(screen.getByText('2 sites on the map')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Purple Wall (Qamea)' }), { stopPropagation() {} });
  await userEvent.press(screen.getAllByRole('link', { name: /Fiji/ })[0]);
  expect(await screen.findByText(/A wall of purple soft coral/)).toBeOnTheScreen();
});

test('the list stays when the map fails', async () => {
  const map = await openMap();

  await act(() => map.props.onDidFailLoadingMap());

  expect(screen.getByText("The map couldn't be shown.")).toBeOnTheScreen();
  expect(screen.getByText('Rainbow Reef')).toBeOnTheScreen();
});
