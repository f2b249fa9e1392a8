import type { Position } from '@scuba-social/core/common';
import { roundTo } from '@scuba-social/core/units';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useMemo, useState } from 'react';
import { requirePosition } from '../../platform/location/index.ts';
import { Button, errorMessage, Field, type FieldProps, Row, radius, Text } from '../../ui/index.ts';
import { MapView } from './map-view.tsx';
import type { MapPin } from './types.ts';

/** About a metre. */
const DECIMALS = 5;
const CHOSEN = 'chosen';
const NO_PINS: MapPin[] = [];

/** "8.274° S, 115.593° E" */
export function formatPosition({ lat, lng }: Position): string {
  const degrees = (value: number, [positive, negative]: string): string =>
    `${Math.abs(value).toFixed(3)}° ${value < 0 ? negative : positive}`;
  return `${degrees(lat, 'NS')}, ${degrees(lng, 'EW')}`;
}

interface PositionFieldProps extends FieldProps {
  value: Position | null;
  onChange: (position: Position) => void;
  /** Where to look while there is no value. */
  near?: Position | null | undefined;
  /** Other pins, to find one's way by. */
  landmarks?: readonly MapPin[] | undefined;
}

/** Picks a point by a tap on the map, or from the device. */
export function PositionField({ value, onChange, near, landmarks = NO_PINS, ...field }: PositionFieldProps): ReactNode {
  // The map goes to a point from the device, and stays where it is for a tap.
  const [centre, setCentre] = useState(value);
  const choose = ({ lat, lng }: Position): void =>
    onChange({ lat: roundTo(lat, DECIMALS), lng: roundTo(lng, DECIMALS) });
  const locate = useMutation({
    mutationFn: () => requirePosition({ precise: true }),
    onSuccess(position) {
      choose(position);
      setCentre(position);
    },
  });
  const { lat, lng } = value ?? {};
  const pins = useMemo(
    () =>
      lat === undefined || lng === undefined ? landmarks : [...landmarks, { id: CHOSEN, label: 'Here', lat, lng }],
    [landmarks, lat, lng],
  );
  const start = centre ?? near;

  return (
    <Field {...field} error={field.error ?? (locate.error && !value ? errorMessage(locate.error) : undefined)}>
      <MapView
        label={`${field.label} map`}
        pins={pins}
        focus={start ? [start] : NO_PINS}
        selectedId={CHOSEN}
        onPress={choose}
        style={{ height: 280, borderRadius: radius.control }}
      />
      <Row justify="space-between" wrap>
        <Text variant="small" color="muted" tabular role="status">
          {value ? formatPosition(value) : 'Tap the map to drop a pin.'}
        </Text>
        <Button
          label="Use my location"
          icon={LocateFixed}
          variant="ghost"
          compact
          loading={locate.isPending}
          onPress={() => locate.mutate()}
        />
      </Row>
    </Field>
  );
}
