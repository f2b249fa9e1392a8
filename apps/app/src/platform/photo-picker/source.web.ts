import type { PhotoSource } from './types.ts';

/** The extensions are there for Windows, which knows no media type for HEIC. */
const ACCEPT = 'image/jpeg,image/png,image/webp,image/gif,image/avif,image/heic,image/heif,.heic,.heif';

function chooseFiles(limit: number, camera: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: ACCEPT,
    multiple: limit > 1,
    hidden: true,
  });
  if (camera) input.setAttribute('capture', 'environment');
  // Safari on iOS drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const photoSource: PhotoSource = {
  async choose({ limit, camera }) {
    return (await chooseFiles(limit, camera)).map((file) => ({
      name: file.name,
      toPhoto: async () => (await import('./web/read-photo.ts')).readPhoto(file),
    }));
  },
  crop: async (photo, shape) => (await import('./web/crop-dialog.tsx')).openCropDialog(photo, shape),
};
