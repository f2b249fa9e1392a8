import { MIN_PLACE_QUERY, type Place, type Profile, regionOf } from '@scuba-social/core/accounts';
import { LIMITS } from '@scuba-social/core/common';
import { keepPreviousData } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { $api } from '../../../api/index.ts';
import {
  Banner,
  Column,
  errorMessage,
  ListRow,
  PickerField,
  SearchField,
  Sheet,
  SkeletonRows,
  Text,
} from '../../../ui/index.ts';

export type Home = Pick<Profile, 'region' | 'lat' | 'lng'>;

const unplaced = (region: string): Home => ({ region, lat: null, lng: null });

function TownResults({ query, onChoose }: { query: string; onChoose(place: Place): void }): ReactNode {
  const options = {
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  } as const;
  const { data, error, refetch } = $api.useQuery('get', '/api/places', { params: { query: { q: query } } }, options);
  if (error)
    return (
      <Banner tone="warning" message={errorMessage(error)} action={{ label: 'Retry', onPress: () => refetch() }} />
    );
  if (!data) return <SkeletonRows />;
  return data.places.map((place) => (
    <ListRow
      key={`${place.name} ${place.lat} ${place.lng}`}
      icon={MapPin}
      title={place.name}
      subtitle={[place.area, place.country].filter(Boolean).join(', ')}
      trailing={null}
      onPress={() => onChoose(place)}
    />
  ));
}

export function HomeTownField({ region, onChange }: { region: string; onChange(home: Home): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const query = typed.trim();

  function choose(home: Home): void {
    setOpen(false);
    setTyped('');
    onChange(home);
  }

  return (
    <>
      <PickerField
        label="Home town"
        icon={MapPin}
        text={region}
        placeholder="Search for your town"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Home town" padded={false} onClose={() => setOpen(false)}>
        <Column padding="lg">
          <SearchField label="Town or city" value={typed} onChange={setTyped} maxLength={LIMITS.nameLength} autoFocus />
        </Column>
        <Column style={{ minHeight: 280 }}>
          {query.length >= MIN_PLACE_QUERY && (
            <>
              <TownResults
                query={query}
                onChoose={(place) => choose({ region: regionOf(place), lat: place.lat, lng: place.lng })}
              />
              <ListRow
                icon={PenLine}
                title={`Use “${query}”`}
                subtitle="As typed, with no place on the map"
                trailing={null}
                onPress={() => choose(unplaced(query))}
              />
            </>
          )}
          {query === '' && region !== '' && (
            <ListRow title={`Remove ${region}`} destructive onPress={() => choose(unplaced(''))} />
          )}
        </Column>
        <Column padding="lg">
          <Text variant="caption" color="muted">
            Towns from GeoNames, CC BY 4.0
          </Text>
        </Column>
      </Sheet>
    </>
  );
}
