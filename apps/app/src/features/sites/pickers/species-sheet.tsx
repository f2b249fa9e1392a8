import { MAX_SITE_SPECIES } from '@scuba-social/core/sites';
import { type Species, searchSpecies, speciesLabel } from '@scuba-social/core/species';
import Fish from 'lucide-react-native/icons/fish';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { ListRow, QueryView } from '../../../ui/index.ts';
import { useSpeciesList } from '../directory/lists.ts';
import { RESULTS_SHOWN, SearchSheet, SheetNote } from './search-sheet.tsx';

/** Shown before anything is typed. */
// biome-ignore format: reads better as a paragraph
const SOUGHT_AFTER = [
  'Mobula alfredi', 'Mobula birostris', 'Rhincodon typus', 'Sphyrna lewini', 'Galeocerdo cuvier', 'Chelonia mydas',
  'Mola alexandrini', 'Tursiops truncatus', 'Hippocampus bargibanti', 'Antennarius striatus',
];

interface SpeciesSheetProps {
  title: string;
  onChoose: (species: Species) => void;
  /** Also offers every species that a text finds, as one choice. */
  onChooseAll?: (text: string) => void;
  onClose: () => void;
}

export function SpeciesSheet({ title, onChoose, onChooseAll, onClose }: SpeciesSheetProps): ReactNode {
  const list = useSpeciesList();

  function rows(all: readonly Species[], text: string): ReactNode {
    const found =
      text === '' ? all.filter(({ canonicalName }) => SOUGHT_AFTER.includes(canonicalName)) : searchSpecies(all, text);
    if (found.length === 0) return <SheetNote>No species has that name.</SheetNote>;
    return (
      <>
        {onChooseAll && text !== '' && found.length > 1 && found.length <= MAX_SITE_SPECIES && (
          <ListRow
            icon={ListChecks}
            title={`Any “${text}”`}
            subtitle={`${found.length} species`}
            trailing={null}
            onPress={() => onChooseAll(text)}
          />
        )}
        {found.slice(0, RESULTS_SHOWN).map((species) => (
          <ListRow
            key={species.canonicalName}
            icon={Fish}
            title={speciesLabel(species)}
            subtitle={species.commonName ? species.canonicalName : undefined}
            trailing={null}
            onPress={() => onChoose(species)}
          />
        ))}
      </>
    );
  }

  return (
    <SearchSheet title={title} label="Search species" onClose={onClose}>
      {(text) => <QueryView query={list}>{(all) => rows(all, text)}</QueryView>}
    </SearchSheet>
  );
}
