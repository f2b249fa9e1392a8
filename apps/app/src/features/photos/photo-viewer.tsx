import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Photo } from '../../account/index.ts';
import { IconButton, makeStyles, OnWater, Row, Text } from '../../ui/index.ts';

const SWIPE_PX = 48;

export interface PhotoRef {
  ownerId: string;
  id: string;
}

interface PhotoViewerProps {
  photos: readonly PhotoRef[];
  index: number;
  onShow: (index: number | null) => void;
}

/** One photo at a time over the whole screen. */
export function PhotoViewer({ photos, index, onShow }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeStartX = useRef(0);
  const photo = photos[index];
  const place = `Photo ${index + 1} of ${photos.length}`;
  const step = (by: number): void => onShow((index + by + photos.length) % photos.length);
  if (!photo) return null;

  return (
    <Modal visible aria-label="Photos" statusBarTranslucent onRequestClose={() => onShow(null)}>
      <OnWater>
        <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row padding="sm" justify="flex-end">
            <IconButton icon={X} label="Close" onPress={() => onShow(null)} />
          </Row>
          <View
            style={styles.fill}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => {
              swipeStartX.current = nativeEvent.pageX;
            }}
            onResponderRelease={({ nativeEvent }) => {
              const swipedPx = nativeEvent.pageX - swipeStartX.current;
              if (Math.abs(swipedPx) > SWIPE_PX) step(-Math.sign(swipedPx));
            }}
          >
            <Photo {...photo} label={place} size="full" fit="contain" style={styles.fill} />
          </View>
          {photos.length > 1 && (
            <Row padding="sm" gap="lg" justify="center">
              <IconButton icon={ChevronLeft} label="Previous photo" onPress={() => step(-1)} />
              <Text variant="label" tabular>
                {place}
              </Text>
              <IconButton icon={ChevronRight} label="Next photo" onPress={() => step(1)} />
            </Row>
          )}
        </View>
      </OnWater>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.deep },
  fill: { flex: 1 },
}));
