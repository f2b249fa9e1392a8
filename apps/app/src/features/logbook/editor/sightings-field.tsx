import { newId } from '@scuba-social/core/common';
import { MAX_SIGHTING_COUNT, type Sighting, speciesIdentity, speciesNameOf } from '@scuba-social/core/logbook';
import { type Species, searchSpecies, speciesLabel } from '@scuba-social/core/species';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Column, Icon, IconButton, ListGroup, ListRow, Row, Text, TextField } from '../../../ui/index.ts';
import { useSpeciesList } from '../../sites/index.ts';
import { freeTextSighting } from './dive-form.ts';
import type { DiveFormApi } from './use-dive-editor.ts';

const MATCHES_SHOWN = 5;

function sightingOf({ usageKey, canonicalName, commonName }: Species): Sighting {
  return { id: newId(), speciesKey: usageKey, scientificName: canonicalName, commonName, count: 1 };
}

function SightingCounter({ sighting, onCount }: { sighting: Sighting; onCount: (count: number) => void }): ReactNode {
  const name = speciesNameOf(sighting);
  const { count } = sighting;
  return (
    <Row gap="xs">
      <Text style={{ flex: 1 }}>{name}</Text>
      <IconButton
        icon={Minus}
        label={count === 1 ? `Remove ${name}` : `Fewer ${name}`}
        onPress={() => onCount(count - 1)}
      />
      <Text variant="strong" tabular align="center" style={{ minWidth: 24 }}>
        {count}
      </Text>
      <IconButton
        icon={Plus}
        label={`More ${name}`}
        disabled={count >= MAX_SIGHTING_COUNT}
        onPress={() => onCount(count + 1)}
      />
    </Row>
  );
}

export function SightingsField({ form: { control } }: { form: DiveFormApi }): ReactNode {
  const { field: sightings } = useController({ control, name: 'sightings' });
  const { field: text, fieldState } = useController({ control, name: 'sightingText' });
  const species = useSpeciesList().data ?? [];
  const typed = text.value.trim();
  const matches = typed ? searchSpecies(species, typed, MATCHES_SHOWN) : [];

  function setCount(id: string, count: number): void {
    const counted = sightings.value.map((sighting) => (sighting.id === id ? { ...sighting, count } : sighting));
    sightings.onChange(counted.filter((sighting) => sighting.count > 0));
  }

  function add(added: Sighting): void {
    const known = sightings.value.find((sighting) => speciesIdentity(sighting) === speciesIdentity(added));
    if (known) setCount(known.id, known.count + 1);
    else sightings.onChange([...sightings.value, added]);
    text.onChange('');
  }

  const plus = <Icon icon={Plus} color="teal" />;
  return (
    <Column gap="sm">
      {sightings.value.map((sighting) => (
        <SightingCounter key={sighting.id} sighting={sighting} onCount={(count) => setCount(sighting.id, count)} />
      ))}
      <TextField
        label="What did you see?"
        icon={Search}
        placeholder="Common or scientific name"
        autoCorrect={false}
        value={text.value}
        error={fieldState.error?.message}
        onChange={text.onChange}
        onSubmitEditing={() => typed && add(matches[0] ? sightingOf(matches[0]) : freeTextSighting(typed))}
      />
      {typed !== '' && (
        <ListGroup>
          {matches.map((match) => (
            <ListRow
              key={match.canonicalName}
              title={speciesLabel(match)}
              subtitle={match.canonicalName}
              trailing={plus}
              onPress={() => add(sightingOf(match))}
            />
          ))}
          <ListRow
            title={`Add “${typed}”`}
            subtitle="In your own words"
            trailing={plus}
            onPress={() => add(freeTextSighting(typed))}
          />
        </ListGroup>
      )}
    </Column>
  );
}
