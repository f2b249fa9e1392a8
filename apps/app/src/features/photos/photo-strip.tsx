import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { Photo } from '../../account/index.ts';
import { radius, space, Touchable } from '../../ui/index.ts';
import { type PhotoRef, PhotoViewer } from './photo-viewer.tsx';

/** A row of anyone's photos that scrolls sideways, each of which opens full screen. */
export function PhotoStrip({ photos, height }: { photos: readonly PhotoRef[]; height: number }): ReactNode {
  const [shown, setShown] = useState<number | null>(null);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: space.sm }}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Photo ${index + 1} of ${photos.length}`}
          feedback="fade"
          onPress={() => setShown(index)}
        >
          <Photo {...photo} size="small" style={{ height, width: (height * 4) / 3, borderRadius: radius.control }} />
        </Touchable>
      ))}
      {shown !== null && <PhotoViewer photos={photos} index={shown} onShow={setShown} />}
    </ScrollView>
  );
}
