import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibre,
  type MapRef,
  Marker,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../ui/index.ts';
import { baseMapLayers, LAND } from './base-map.ts';
import { MAX_ZOOM } from './camera.ts';
import type { CanvasProps, Viewport } from './types.ts';

/** Apart from the style, and memoised, because each render would turn megabytes of coastline into JSON again. */
const Land = memo(function Land(): ReactNode {
  return (
    <GeoJSONSource id="land" data={LAND}>
      {baseMapLayers(useTheme()).land.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

function viewportOf({ center: [lng, lat], zoom, bounds: [west, south, east, north] }: ViewState): Viewport {
  return { camera: { lat, lng, zoom }, area: { west, south, east: east < west ? east + 360 : east, north } };
}

export function Canvas(props: CanvasProps): ReactNode {
  const { ref, label, styleUrl, initialCamera, interactive, markers, onMoved, onPress, onFail } = props;
  const theme = useTheme();
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);

  useImperativeHandle(ref, () => ({
    moveTo: ({ lat, lng, zoom }, duration) => camera.current?.easeTo({ center: [lng, lat], zoom, duration }),
  }));

  return (
    <MapLibre
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      mapStyle={styleUrl ?? { version: 8, sources: {}, layers: [baseMapLayers(theme).sea] }}
      // A surface view ignores rounded corners and the transitions between screens.
      androidView="texture"
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      touchRotate={false}
      touchPitch={false}
      logo={false}
      attribution={styleUrl !== null}
      onDidFinishLoadingMap={() =>
        map.current?.getViewState().then((state) => onMoved(viewportOf(state), false), onFail)
      }
      onRegionDidChange={({ nativeEvent }) => onMoved(viewportOf(nativeEvent), nativeEvent.userInteraction)}
      onPress={({ nativeEvent: { lngLat } }) => onPress({ lng: lngLat[0], lat: lngLat[1] })}
      onDidFailLoadingMap={onFail}
    >
      <Camera
        ref={camera}
        maxZoom={MAX_ZOOM}
        initialViewState={{ center: [initialCamera.lng, initialCamera.lat], zoom: initialCamera.zoom }}
      />
      {styleUrl === null && <Land />}
      {markers.map(({ key, view, lat, lng, onPress: press }) => (
        <Marker
          key={key}
          id={key}
          lngLat={[lng, lat]}
          onPress={(event) => {
            // It would bubble up as a press on the map.
            event.stopPropagation();
            press?.();
          }}
        >
          {view}
        </Marker>
      ))}
    </MapLibre>
  );
}
