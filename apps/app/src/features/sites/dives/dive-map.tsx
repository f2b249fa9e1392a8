import { isLogged } from '@scuba-social/core/logbook';
import { divedPlaces } from '@scuba-social/core/sites';
import { type ReactNode, useMemo, useState } from 'react';
import { counted, radius, Section, Text } from '../../../ui/index.ts';
import { useAllDives } from '../../logbook/index.ts';
import { MapView } from '../../map/index.ts';
import { useSiteIndex } from '../directory/lists.ts';
import { SiteCredit } from '../site-credit.tsx';
import { SiteOffersNotice } from './site-offers.tsx';

export function DiveMapSection(): ReactNode {
  const log = useAllDives().data;
  const dives = useMemo(() => log?.filter(isLogged) ?? [], [log]);
  const index = useSiteIndex().data;
  const [selectedId, setSelectedId] = useState<string>();
  const pins = useMemo(
    () =>
      index &&
      divedPlaces(dives, index).map(({ key, name, lat, lng, dives: { length } }) => ({
        id: key,
        label: name || 'Unnamed site',
        lat,
        lng,
        count: length,
      })),
    [dives, index],
  );
  if (!pins) return null;

  const selected = pins.find(({ id }) => id === selectedId);
  const placed = pins.reduce((sum, { count }) => sum + count, 0);
  const summary =
    placed === 0
      ? 'Pick a site from the guide when you log a dive, and it appears on your map.'
      : `${placed.toLocaleString()} of ${counted(dives.length, 'dive')}, at ${counted(pins.length, 'site')}`;
  return (
    <Section title="Where you have dived">
      {placed > 0 && (
        <MapView
          label="Map of my dives"
          pins={pins}
          selectedId={selectedId}
          onPinPress={setSelectedId}
          style={{ height: 280, borderRadius: radius.card }}
        >
          <SiteCredit />
        </MapView>
      )}
      <Text variant="small" color="muted" role="status">
        {selected ? `${selected.label}: ${counted(selected.count, 'dive')}` : summary}
      </Text>
      <SiteOffersNotice />
    </Section>
  );
}
