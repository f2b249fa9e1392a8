import { type SiteRegion, searchRegions } from '@scuba-social/core/sites';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { counted, ListRow } from '../../../ui/index.ts';
import { useOrigins } from '../directory/origin.ts';
import { RESULTS_SHOWN, SearchSheet, SheetNote } from '../pickers/search-sheet.tsx';
import type { SearchParams } from './search-params.ts';

/** Wide enough for a region's sites and a day's travel beyond. */
const REGION_RADIUS_KM = '250';

interface PlaceSheetProps {
  regions: SiteRegion[];
  radiusKm: string | undefined;
  onChoose: (params: SearchParams) => void;
  onClose: () => void;
}

export function PlaceSheet({ regions, radiusKm, onChoose, onClose }: PlaceSheetProps): ReactNode {
  const { home, locate, isLocating } = useOrigins();

  function rows(text: string): ReactNode {
    const found = text === '' ? regions.slice(0, RESULTS_SHOWN) : searchRegions(regions, text, RESULTS_SHOWN);
    return (
      <>
        {text === '' && (
          <>
            <ListRow
              icon={LocateFixed}
              title="My location"
              subtitle={isLocating ? 'Finding you…' : undefined}
              trailing={null}
              onPress={() => locate(() => onChoose({ near: 'me' }))}
            />
            {home && (
              <ListRow
                icon={House}
                title="Home"
                subtitle={home.name}
                trailing={null}
                onPress={() => onChoose({ near: 'home' })}
              />
            )}
            <ListRow
              icon={Globe}
              title="Anywhere"
              trailing={null}
              onPress={() => onChoose({ near: 'anywhere', radiusKm: undefined })}
            />
          </>
        )}
        {found.map(({ name, siteCount }) => (
          <ListRow
            key={name}
            icon={MapPin}
            title={name}
            value={counted(siteCount, 'site')}
            trailing={null}
            onPress={() => onChoose({ near: name, radiusKm: radiusKm ?? REGION_RADIUS_KM })}
          />
        ))}
        {found.length === 0 && <SheetNote>The directory has no sites in a region of that name.</SheetNote>}
      </>
    );
  }

  return (
    <SearchSheet title="Search near" label="Region or country" onClose={onClose}>
      {rows}
    </SearchSheet>
  );
}
