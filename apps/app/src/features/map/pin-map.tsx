import { boundsOf } from '@scuba-social/core/sites';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Divider, IconButton, makeStyles, useReducedMotion } from '../../ui/index.ts';
import { cameraFor, MAX_ZOOM, offsetPx, wrapPosition } from './camera.ts';
import { Canvas } from './canvas';
import { clusterPins } from './clusters.ts';
import { nameWouldCover, Pin } from './pin.tsx';
import type { Camera, CanvasHandle, CanvasProps, MapPin, MapViewProps, Viewport } from './types.ts';

const MOVE_MS = 400;
/** How far the map zooms in by itself: the bundled coast is too rough to be looked at closely. */
const FIT_ZOOM = { bundled: 7, detailed: 12 };
const CLOSE_FIT_ZOOM = 10;

export interface PinMapProps extends Omit<MapViewProps, 'style' | 'children'> {
  size: { width: number; height: number };
  styleUrl: string | null;
  onFail(): void;
}

export default function PinMap(props: PinMapProps): ReactNode {
  const { label, pins, focus = pins, selectedId, size, styleUrl, interactive = true } = props;
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : MOVE_MS;
  const canvas = useRef<CanvasHandle>(null);
  const movedByControl = useRef(false);
  const [viewport, setViewport] = useState<Viewport>();

  const bounds = useMemo(() => boundsOf(focus), [focus]);
  const loneZoom = styleUrl ? FIT_ZOOM.detailed : FIT_ZOOM.bundled;
  const fitted = cameraFor(bounds, size, focus.length > 1 ? Math.max(loneZoom, CLOSE_FIT_ZOOM) : loneZoom);
  const boundsKey = JSON.stringify(bounds);
  const shownKey = useRef(boundsKey);
  const fit = useEffectEvent(() => canvas.current?.moveTo(fitted, duration));
  const ready = viewport !== undefined;
  useEffect(() => {
    if (!ready || shownKey.current === boundsKey || boundsKey === 'null') return;
    shownKey.current = boundsKey;
    movedByControl.current = false;
    fit();
  }, [boundsKey, ready]);

  function steer(camera: Camera): void {
    movedByControl.current = true;
    canvas.current?.moveTo({ ...camera, zoom: Math.max(0, Math.min(MAX_ZOOM, camera.zoom)) }, duration);
  }

  function onMoved(next: Viewport, byUser: boolean): void {
    setViewport(next);
    if (byUser || movedByControl.current) props.onAreaChange?.(next.area);
    movedByControl.current = false;
  }

  const selected = pins.find((pin) => pin.id === selectedId);
  const clustered = useMemo(() => clusterPins(pins.filter((pin) => pin.id !== selectedId)), [pins, selectedId]);
  const shown = viewport ? clustered(viewport) : { clusters: [], pins: [] };
  const drawnPins = selected ? [...shown.pins, selected] : shown.pins;
  const hasRoomForName = (pin: MapPin): boolean =>
    ![...shown.clusters, ...drawnPins].some(
      (other) => other !== pin && nameWouldCover(offsetPx(pin, other, viewport?.camera.zoom ?? 0)),
    );

  const markers: CanvasProps['markers'] = [
    ...shown.clusters.map(({ id, lat, lng, count, expansionZoom }) => {
      const onPress = interactive ? () => steer({ lat, lng, zoom: expansionZoom }) : undefined;
      const view = <Pin label={`${count} here. Zoom in`} count={count} onPress={onPress} />;
      return { key: `cluster-${id}`, lat, lng, onPress, view };
    }),
    ...drawnPins.map((pin) => {
      const { id, lat, lng } = pin;
      const onPress = props.onPinPress && (() => props.onPinPress?.(id));
      const view = <Pin {...pin} selected={id === selectedId} named={hasRoomForName(pin)} onPress={onPress} />;
      return { key: id, lat, lng, onPress, view };
    }),
  ];

  const zoomBy = (steps: number): void => viewport && steer({ ...viewport.camera, zoom: viewport.camera.zoom + steps });
  return (
    <>
      <Canvas
        ref={canvas}
        label={label}
        styleUrl={styleUrl}
        initialCamera={fitted}
        interactive={interactive}
        wheelZoom={props.wheelZoom ?? false}
        markers={markers}
        onMoved={onMoved}
        onPress={(position) => props.onPress?.(wrapPosition(position))}
        onFail={props.onFail}
      />
      {interactive && (
        <View style={styles.zoom}>
          <IconButton icon={Plus} label="Zoom in" onPress={() => zoomBy(1)} />
          <Divider />
          <IconButton icon={Minus} label="Zoom out" onPress={() => zoomBy(-1)} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  zoom: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
