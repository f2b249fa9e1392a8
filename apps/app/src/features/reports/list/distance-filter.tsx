import { formatQuantity, unitOf } from '@scuba-social/core/units';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useUnits } from '../../../session/index.ts';
import { Chip, Menu, type MenuItem } from '../../../ui/index.ts';
import { useOrigins } from '../../sites/index.ts';

/** In kilometres or miles, as the user has it. */
const RADII = [25, 50, 100, 250, 500];

interface DistanceFilterProps {
  radiusKm: number | undefined;
  onChange: (radiusKm: number | undefined) => void;
}

export function DistanceFilter({ radiusKm, onChange }: DistanceFilterProps): ReactNode {
  const units = useUnits();
  const { device, home, locate } = useOrigins();
  const origin = device ?? home;
  const within = (km: number): string =>
    `Within ${formatQuantity('distance', km, units)} of ${origin?.name.split(',')[0] ?? 'me'}`;

  const items: MenuItem[] = [
    { label: 'Anywhere', onPress: () => onChange(undefined) },
    ...RADII.map((radius) => Math.round(unitOf('distance', units).toMetric(radius))).map((km) => ({
      label: within(km),
      onPress: () => (origin ? onChange(km) : locate(() => onChange(km))),
    })),
  ];
  if (origin && !device) items.push({ label: 'Measure from my location', onPress: () => locate() });
  const label = radiusKm === undefined ? 'Anywhere' : within(radiusKm);
  return (
    <Menu
      label="Distance"
      items={items}
      trigger={(open) => <Chip icon={MapPin} label={label} selected={radiusKm !== undefined} onPress={open} />}
    />
  );
}
