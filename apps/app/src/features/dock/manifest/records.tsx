import { type Manifest, rollCallLabel } from '@scuba-social/core/departures';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { formatWallClock, Icon, ListGroup, ListRow, Section } from '../../../ui/index.ts';
import { describeCount, describeRecord } from '../wording.ts';

export function RollCalls({ manifest: { departure, rollCalls } }: { manifest: Manifest }): ReactNode {
  if (rollCalls.length === 0) return null;
  return (
    <Section title="Roll calls">
      <ListGroup>
        {rollCalls.map((call) => (
          <ListRow
            key={call.id}
            leading={
              call.missing.length > 0 ? (
                <Icon icon={CircleAlert} color="danger" />
              ) : (
                <Icon icon={CircleCheck} color="success" />
              )
            }
            title={`${rollCallLabel(call.afterDive)}: ${describeCount(call)}`}
            subtitle={describeRecord(departure, call.byName, call.at)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function RecordedDives({ manifest: { dives } }: { manifest: Manifest }): ReactNode {
  if (dives.length === 0) return null;
  return (
    <Section title="Dives">
      <ListGroup>
        {dives.map(({ siteName, startAt, durationMin, guide }) => (
          <ListRow
            key={`${startAt} ${siteName} ${guide}`}
            icon={Stamp}
            title={siteName}
            subtitle={[formatWallClock(startAt, 'time'), `${durationMin} min`, guide].filter(Boolean).join(' · ')}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
