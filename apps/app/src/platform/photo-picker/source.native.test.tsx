import { jest } from '@jest/globals';
import ImagePicker from 'react-native-image-crop-picker';
import { pickPhotos } from './index.ts';

test.each([
  ['E_PICKER_CANCELLED', []],
  ['E_NO_LIBRARY_PERMISSION', [["Allow this app to see your photos in your phone's Settings, then try again."]]],
])('%s gives no photos, and help where there is any', async (code, refusals) => {
  const onRefused = jest.fn();
  jest.mocked(ImagePicker.openPicker).mockRejectedValue({ code });

  expect(await pickPhotos({ limit: 5, onRefused })).toEqual([]);
  expect(onRefused.mock.calls).toEqual(refusals);
});
