import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { CodeScanner } from './index.ts';

jest.mock('../../navigation/index.ts', () => ({ useIsFocused: () => true }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

async function askForCamera(status) {
  const onCode = jest.fn();
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
  render(<CodeScanner label="Card code" onCode={onCode} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Use the camera' }));
  return onCode;
}

afterEach(() => jest.restoreAllMocks());

test('reports a code once while it stays in view, and again when it comes back', async () => {
  const onCode = await askForCamera('granted');
  await screen.findByLabelText(/^Camera/);
  const now = jest.spyOn(Date, 'now');

  for (const [ms, data] of [
    [0, 'A'],
    [1500, 'A'],
    [3000, 'A'],
    [3100, 'B'],
    [9000, 'B'],
  ]) {
    now.mockReturnValue(ms);
    fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
  }

  expect(onCode.mock.calls.flat()).toEqual(['A', 'B', 'B']);
});

test('offers Settings and typing when the camera is refused', async () => {
  const onCode = await askForCamera('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  fireEvent.changeText(screen.getByLabelText('Card code'), 'abc');
  await userEvent.press(screen.getByRole('button', { name: 'Look up' }));

  expect(openSettings).toHaveBeenCalled();
  expect(onCode).toHaveBeenCalledWith('abc');
});
