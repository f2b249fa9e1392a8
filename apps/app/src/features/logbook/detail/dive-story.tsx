import { type Dive, speciesNameOf } from '@scuba-social/core/logbook';
import Fish from 'lucide-react-native/icons/fish';
import type { ReactNode } from 'react';
import { ListGroup, ListRow, Section, Text } from '../../../ui/index.ts';
import { PhotoGallery } from '../../photos/index.ts';
import { DiveTanks } from './dive-facts.tsx';

/** A dive's photos, notes, sightings and tanks, for its owner and for anyone it is shared with. */
export function DiveStory({ dive, ownerId }: { dive: Dive; ownerId: string }): ReactNode {
  return (
    <>
      <PhotoGallery ownerId={ownerId} ids={dive.photos.map((photo) => photo.id)} />
      {dive.notes !== '' && (
        <Section title="Notes">
          <Text selectable>{dive.notes}</Text>
        </Section>
      )}
      {dive.sightings.length > 0 && (
        <Section title="Sightings">
          <ListGroup>
            {dive.sightings.map((sighting) => (
              <ListRow
                key={sighting.id}
                icon={Fish}
                title={speciesNameOf(sighting)}
                subtitle={(sighting.commonName && sighting.scientificName) || undefined}
                value={`× ${sighting.count.toLocaleString()}`}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <DiveTanks dive={dive} />
    </>
  );
}
