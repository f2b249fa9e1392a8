import { formatQuantity } from '@scuba-social/core/units';
import Fish from 'lucide-react-native/icons/fish';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useAccountIfSignedIn } from '../../../account/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Chip, ChipBar } from '../../../ui/index.ts';
import { SpeciesSheet } from '../pickers/species-sheet.tsx';
import { FilterSheet } from './filter-sheet.tsx';
import { PlaceSheet } from './place-sheet.tsx';
import { numberParam, type SearchParams } from './search-params.ts';
import type { SiteSearch } from './use-site-search.ts';

interface FilterBarProps {
  params: SearchParams;
  search: SiteSearch;
  onChange: (params: SearchParams) => void;
}

export function FilterBar({ params, search, onChange }: FilterBarProps): ReactNode {
  const { origin, regions, speciesName, results } = search;
  const units = useUnits();
  const signedIn = useAccountIfSignedIn() !== undefined;
  const [sheet, setSheet] = useState<'place' | 'species' | 'filters'>();
  const close = (): void => setSheet(undefined);
  function choose(chosen: SearchParams): void {
    close();
    onChange(chosen);
  }

  const radiusKm = origin ? numberParam(params.radiusKm) : undefined;
  const town = origin?.name.split(',')[0];
  const within = radiusKm === undefined ? 'Near' : `${formatQuantity('distance', radiusKm, units)} from`;
  const filterCount = [params.minDepthM ?? params.maxDepthM, params.difficulty].filter(Boolean).length;
  const onlyMine = params.only === 'mine';

  return (
    <>
      <ChipBar>
        <Chip
          icon={MapPin}
          label={origin ? `${within} ${town}` : 'Anywhere'}
          selected={radiusKm !== undefined}
          onPress={() => setSheet('place')}
        />
        {speciesName ? (
          <Chip label={speciesName} selected onRemove={() => onChange({ species: undefined })} />
        ) : (
          <Chip icon={Fish} label="Species" onPress={() => setSheet('species')} />
        )}
        <Chip
          icon={SlidersHorizontal}
          label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
          selected={filterCount > 0}
          onPress={() => setSheet('filters')}
        />
        {signedIn && (
          <Chip
            icon={Heart}
            label="My sites"
            selected={onlyMine}
            onPress={() => onChange({ only: onlyMine ? undefined : 'mine' })}
          />
        )}
      </ChipBar>
      {sheet === 'place' && (
        <PlaceSheet regions={regions} radiusKm={params.radiusKm} onChoose={choose} onClose={close} />
      )}
      {sheet === 'species' && (
        <SpeciesSheet
          title="What do you want to see?"
          onChoose={({ canonicalName }) => choose({ species: canonicalName })}
          onChooseAll={(text) => choose({ species: text })}
          onClose={close}
        />
      )}
      {sheet === 'filters' && (
        <FilterSheet
          params={params}
          originName={town}
          matchCount={results.data?.matches.length ?? 0}
          onChange={onChange}
          onClose={close}
        />
      )}
    </>
  );
}
