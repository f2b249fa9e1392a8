import MapIcon from 'lucide-react-native/icons/map';
import { Component, lazy, type ReactNode, Suspense, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { $api } from '../../api/index.ts';
import { useOnline } from '../../platform/network/index.ts';
import { Button, Column, Icon, makeStyles, Text } from '../../ui/index.ts';
import type { MapViewProps } from './types.ts';

const PinMap = lazy(() => import('./pin-map.tsx'));

/** Once the detailed tiles have failed, maps use the bundled base map until the app starts again. */
const useFailedStyle = create<{ url: string | null }>(() => ({ url: null }));

function useStyleUrl(): string | null {
  const url = $api.useQuery('get', '/api/directory', {}, { meta: { offline: true } }).data?.mapStyleUrl ?? null;
  const failedUrl = useFailedStyle((failed) => failed.url);
  return useOnline() && url !== failedUrl ? url : null;
}

/** A map whose code cannot load, or that has no WebGL, must not take its screen down with it. */
class Boundary extends Component<{ onFail(): void; children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    this.props.onFail();
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

/** A map with clustered pins. MapLibre and the base map load when it is first shown. */
export function MapView({ style, children, onFail, ...map }: MapViewProps): ReactNode {
  const styles = useStyles();
  const styleUrl = useStyleUrl();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [failed, setFailed] = useState(false);

  function fail(): void {
    if (styleUrl) useFailedStyle.setState({ url: styleUrl });
    setFailed(true);
    onFail?.();
  }

  if (failed) {
    return (
      <Column align="center" justify="center" gap="xs" style={[styles.frame, style]}>
        <Icon icon={MapIcon} size={28} color="teal" />
        <Text variant="small">The map couldn't be shown.</Text>
        <Button label="Retry" variant="ghost" compact onPress={() => setFailed(false)} />
      </Column>
    );
  }
  return (
    <View
      style={[styles.frame, style]}
      testID="map"
      // A screen that is hidden has no size, and keeps its map as it was.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <Boundary onFail={fail}>
        <Suspense>{size && <PinMap {...map} size={size} styleUrl={styleUrl} onFail={fail} />}</Suspense>
      </Boundary>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ frame: { overflow: 'hidden', backgroundColor: colors.tealTint } }));
