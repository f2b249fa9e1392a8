import 'react-image-crop/dist/ReactCrop.css';
import { type ReactNode, useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { centerCrop, type PercentCrop, ReactCrop } from 'react-image-crop';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button, Column, Sheet, SystemTheme, Text } from '../../../ui/index.ts';
import type { Size } from '../photo-size.ts';
import type { CropShape, PickedPhoto } from '../types.ts';
import { encodeJpeg } from './encode-jpeg.ts';

const MIN_FRAME_PX = 48;

interface CropDialogProps {
  file: Blob;
  size: Size;
  shape: CropShape;
  onDone(crop: PercentCrop | null): void;
}

function largestFrame({ width, height }: Size, shape: CropShape): PercentCrop {
  const side = Math.min(width, height);
  const frame =
    shape === 'square' ? { width: (side / width) * 100, height: (side / height) * 100 } : { width: 100, height: 100 };
  return centerCrop({ unit: '%', ...frame }, width, height);
}

function CropDialog({ file, size, shape, onDone }: CropDialogProps): ReactNode {
  const [crop, setCrop] = useState(() => largestFrame(size, shape));
  const [url] = useState(() => URL.createObjectURL(file));
  useEffect(() => () => URL.revokeObjectURL(url), [url]);

  return (
    <Sheet
      visible
      title="Crop photo"
      onClose={() => onDone(null)}
      footer={<Button label="Use photo" variant="primary" onPress={() => onDone(crop)} />}
    >
      <Column gap="md" align="center">
        <ReactCrop
          crop={crop}
          onChange={(_pixels, percent) => setCrop(percent)}
          aspect={shape === 'square' ? 1 : undefined}
          minWidth={MIN_FRAME_PX}
          minHeight={MIN_FRAME_PX}
          keepSelection
          style={{ maxHeight: '50vh' }}
        >
          <img src={url} alt="Your choice, to crop" />
        </ReactCrop>
        <Text variant="small" color="muted" align="center">
          Drag the frame and its corners, or use the arrow keys.
        </Text>
      </Column>
    </Sheet>
  );
}

/** The dialog has a React root of its own, so that any code can await it as it awaits a phone's cropper. */
export async function openCropDialog({ bytes }: PickedPhoto, shape: CropShape): Promise<PickedPhoto | null> {
  const file = new Blob([bytes.slice()], { type: 'image/jpeg' });
  const picture = await createImageBitmap(file);
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  const crop = await new Promise<PercentCrop | null>((resolve) => {
    root.render(
      <SafeAreaProvider>
        <SystemTheme>
          <CropDialog file={file} size={picture} shape={shape} onDone={resolve} />
        </SystemTheme>
      </SafeAreaProvider>,
    );
  });
  root.unmount();
  host.remove();
  if (!crop) return null;

  const [across, down] = [picture.width / 100, picture.height / 100];
  return encodeJpeg(picture, {
    x: crop.x * across,
    y: crop.y * down,
    width: crop.width * across,
    height: crop.height * down,
  });
}
