import 'maplibre-gl/dist/maplibre-gl.css';
import type { Position } from '@scuba-social/core/common';
import { Map as MapLibre, Marker, type StyleSpecification, setWorkerUrl } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { type Theme, useTheme } from '../../ui/index.ts';
import { baseMapLayers, LAND } from './base-map.ts';
import { MAX_ZOOM } from './camera.ts';
import type { CanvasProps } from './types.ts';

setWorkerUrl('/dist/maplibre-worker.js');

/** As an address, the coastline is read by the worker and is not copied to it for each map. */
const LAND_URL = URL.createObjectURL(new Blob([JSON.stringify(LAND)], { type: 'application/json' }));

function bundledStyle(theme: Theme): StyleSpecification {
  const { sea, land } = baseMapLayers(theme);
  return { version: 8, sources: { land: { type: 'geojson', data: LAND_URL } }, layers: [sea, ...land] };
}

function MapMarker({ map, lat, lng, children }: Position & { map: MapLibre; children: ReactNode }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    // The control is the view inside, and MapLibre makes a button of its frame.
    for (const name of ['role', 'aria-label', 'tabindex']) element.removeAttribute(name);
    return () => void marker.remove();
  }, [map, element, lat, lng]);
  return createPortal(children, element);
}

export function Canvas({ ref, styleUrl, markers, ...props }: CanvasProps): ReactNode {
  const theme = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const style = useMemo(() => styleUrl ?? bundledStyle(theme), [styleUrl, theme]);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const { initialCamera, interactive, wheelZoom, label } = latest();
    // Throws where there is no WebGL, which MapView catches.
    const created = new MapLibre({
      container: container.current,
      center: initialCamera,
      zoom: initialCamera.zoom,
      maxZoom: MAX_ZOOM,
      interactive,
      scrollZoom: wheelZoom,
      dragRotate: false,
      touchPitch: false,
      attributionControl: { compact: true },
      locale: { 'Map.Title': label },
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();

    function report(byUser: boolean): void {
      const [{ lat, lng }, bounds] = [created.getCenter(), created.getBounds()];
      const area = {
        west: bounds.getWest(),
        south: bounds.getSouth(),
        east: bounds.getEast(),
        north: bounds.getNorth(),
      };
      latest().onMoved({ camera: { lat, lng, zoom: created.getZoom() }, area }, byUser);
    }
    created.on('moveend', (event) => report(event.originalEvent !== undefined));
    created.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === created.getCanvas()) latest().onPress(lngLat);
    });
    created.on('error', () => latest().onFail());
    report(false);
    setMap(created);
    return () => created.remove();
  }, []);

  useEffect(() => void map?.setStyle(style), [map, style]);

  useImperativeHandle(ref, () => ({
    moveTo: ({ zoom, ...center }, duration) => void map?.easeTo({ center, zoom, duration }),
  }));

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map &&
        markers.map(({ key, view, lat, lng }) => (
          <MapMarker key={key} map={map} lat={lat} lng={lng}>
            {view}
          </MapMarker>
        ))}
    </>
  );
}
