import type { Site } from '@scuba-social/core/sites';
import { speciesLabel } from '@scuba-social/core/species';
import { formatQuantity } from '@scuba-social/core/units';
import Fish from 'lucide-react-native/icons/fish';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Button, Card, Chip, Column, counted, ProgressBar, Row, Section, space, Text } from '../../../ui/index.ts';
import { useSpeciesList } from '../directory/lists.ts';
import { NO_FILTERS } from '../search/search-params.ts';
import type { SiteDetail } from './site-detail.ts';

const SHOWN_AT_FIRST = 5;

interface FrequenciesProps {
  title: string;
  species: SiteDetail['seenSpecies'];
  total: number;
  describe: (count: number) => string;
  note?: string;
}

function Frequencies({ title, species, total, describe, note }: FrequenciesProps): ReactNode {
  const [all, setAll] = useState(false);
  if (species.length === 0) return null;
  return (
    <Card gap="md">
      <Text variant="overline" color="muted" heading={3}>
        {title}
      </Text>
      {species.slice(0, all ? undefined : SHOWN_AT_FIRST).map((one) => (
        <Column key={one.canonicalName} gap="xs">
          <Row justify="space-between" wrap style={{ columnGap: space.md }}>
            <Text variant="label">{speciesLabel(one)}</Text>
            <Text variant="caption" color="muted" tabular>
              {describe(one.seenCount)}
            </Text>
          </Row>
          <ProgressBar label={speciesLabel(one)} value={one.seenCount / total} />
        </Column>
      ))}
      {!all && species.length > SHOWN_AT_FIRST && (
        <Button label="Show more" variant="ghost" compact onPress={() => setAll(true)} />
      )}
      {note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}

export function MarineLifeSection({ site, detail }: { site: Site; detail: SiteDetail | undefined }): ReactNode {
  const navigator = useNavigator();
  const units = useUnits();
  const list = useSpeciesList().data;
  const { seenSpecies = [], publicDiveCount = 0, surveys = null } = detail ?? {};
  // With no signal the names come from the device's own list.
  const typical =
    detail?.typicalSpecies ??
    site.species.map(
      (canonicalName) =>
        list?.find((one) => one.canonicalName === canonicalName) ?? { canonicalName, commonName: null },
    );

  return (
    <Section title="Marine life">
      {typical.length + seenSpecies.length === 0 && !surveys && (
        <Text color="muted">Nothing recorded yet. Sightings on public dives appear here.</Text>
      )}
      {typical.length > 0 && (
        <Row wrap role="group" aria-label="Typical species" style={{ columnGap: space.sm }}>
          {typical.map((species) => (
            <Chip
              key={species.canonicalName}
              icon={Fish}
              label={speciesLabel(species)}
              onPress={() => navigator.navigate('Sites', { ...NO_FILTERS, species: species.canonicalName })}
            />
          ))}
        </Row>
      )}
      <Frequencies
        title="Seen by divers"
        species={seenSpecies}
        total={publicDiveCount}
        describe={(count) => `Seen on ${count} of ${counted(publicDiveCount, 'dive')}`}
      />
      {surveys && (
        <Frequencies
          title="Recorded nearby"
          species={surveys.species}
          total={surveys.surveyCount}
          describe={(count) => `${count} of ${counted(surveys.surveyCount, 'survey')}`}
          note={`From reef surveys within ${formatQuantity('distance', surveys.radiusKm, units)}. A species that is missing may still live here.`}
        />
      )}
    </Section>
  );
}
