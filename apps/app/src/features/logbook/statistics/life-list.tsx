import type { LifeListEntry } from '@scuba-social/core/logbook';
import Fish from 'lucide-react-native/icons/fish';
import { type ReactNode, useState } from 'react';
import { Button, formatWallClock, ListGroup, ListRow, Section, Text } from '../../../ui/index.ts';
import { diveCountLabel } from '../wording.ts';

const SHOWN_AT_FIRST = 8;

export function LifeList({ entries }: { entries: LifeListEntry[] }): ReactNode {
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? entries : entries.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title="Life list"
      action={entries.length > 0 && <Text color="muted">{entries.length.toLocaleString()} species</Text>}
    >
      {entries.length === 0 ? (
        <Text color="muted">Add sightings to your dives, and every species you have met is listed here.</Text>
      ) : (
        <ListGroup>
          {shown.map((entry) => (
            <ListRow
              key={entry.scientificName ?? entry.name}
              icon={Fish}
              title={entry.name}
              subtitle={`First seen ${formatWallClock(entry.firstSeenAt)}`}
              value={diveCountLabel(entry.diveCount)}
            />
          ))}
        </ListGroup>
      )}
      {shown.length < entries.length && <Button variant="ghost" label="Show all" onPress={() => setShowAll(true)} />}
    </Section>
  );
}
