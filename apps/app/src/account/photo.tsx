import { type PhotoSize, photoPath } from '@scuba-social/core/media';
import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type MediaSource, mediaSource, serverUrl } from '../api/index.ts';
import { useOnline } from '../platform/network/index.ts';
import { type ShownPhoto, showPhotoBytes } from '../platform/photo-uri/index.ts';
import { Seascape } from '../ui/index.ts';
import { useAccountIfSignedIn } from './hooks.ts';

/** A dive can arrive from another device before its photos do. */
const RETRY_AFTER_MS = [1_000, 3_000, 10_000, 30_000, 60_000];

/** The copy on this device if there is one, else the server's. Undefined while looking. */
function usePhotoSource(ownerId: string, id: string, size: PhotoSize): MediaSource | undefined {
  const account = useAccountIfSignedIn();
  const photos = account?.id === ownerId ? account.photos : undefined;
  const [local, setLocal] = useState<{ id: string; uri: string | undefined }>();

  useEffect(() => {
    if (!photos) return;
    const showing = photos.findBytes(id).then(
      (bytes): ShownPhoto | null => bytes && showPhotoBytes(bytes),
      () => null,
    );
    void showing.then((shown) => setLocal({ id, uri: shown?.uri }));
    return () => void showing.then((shown) => shown?.release());
  }, [photos, id]);

  if (photos && local?.id !== id) return undefined;
  if (photos && local?.uri) return { uri: local.uri };
  return { ...mediaSource(ownerId, id), uri: serverUrl + photoPath(ownerId, id, size) };
}

interface PhotoProps {
  ownerId: string;
  id: string;
  /** What a screen reader says. Leave it out inside a control that has a label. */
  label?: string;
  size?: PhotoSize;
  fit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

/** A user's photo. A seascape stands in for one that cannot be had just now. */
export function Photo({ ownerId, id, label = '', size = 'medium', fit = 'cover', style }: PhotoProps): ReactNode {
  const source = usePhotoSource(ownerId, id, size);
  const online = useOnline();
  const [failures, setFailures] = useState(0);
  const [failedUri, setFailedUri] = useState<string>();

  useEffect(() => {
    if (!failedUri || !online) return;
    const timer = setTimeout(() => setFailedUri(undefined), RETRY_AFTER_MS[failures - 1] ?? RETRY_AFTER_MS.at(-1));
    return () => clearTimeout(timer);
  }, [failedUri, failures, online]);

  const failed = source !== undefined && source.uri === failedUri;
  return (
    <View style={[styles.frame, style]}>
      {failed && <Seascape seed={id} style={StyleSheet.absoluteFill} />}
      {source && !failed && (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={fit}
          // A copy on disk would outlive both the sign-in and the right to see it.
          cachePolicy="memory"
          recyclingKey={id}
          style={StyleSheet.absoluteFill}
          onError={() => {
            setFailures(failures + 1);
            setFailedUri(source.uri);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
