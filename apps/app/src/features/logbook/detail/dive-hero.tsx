import type { Dive } from '@scuba-social/core/logbook';
import type { ReactNode } from 'react';
import { useUnits } from '../../../session/index.ts';
import { Column, Figure, QueryView, Row, Skeleton, Text } from '../../../ui/index.ts';
import { DepthProfile, PROFILE_HEIGHT } from '../profile/depth-profile.tsx';
import { Sparkline } from '../profile/sparkline.tsx';
import { useSamples } from '../queries.ts';
import { durationReading, readingOf } from '../wording.ts';

function StoredProfile({ id, sparkline }: { id: string; sparkline: string }): ReactNode {
  return (
    <QueryView query={useSamples(id)} skeleton={<Skeleton height={PROFILE_HEIGHT} />}>
      {(samples) =>
        samples ? (
          <DepthProfile samples={samples} />
        ) : (
          <Column gap="sm" style={{ height: PROFILE_HEIGHT }}>
            <Sparkline sparkline={sparkline} style={{ flex: 1 }} />
            <Text variant="caption" color="muted">
              The full profile appears once it has been downloaded.
            </Text>
          </Column>
        )
      }
    </QueryView>
  );
}

export function DiveFigures({ dive }: { dive: Pick<Dive, 'maxDepthM' | 'durationS'> }): ReactNode {
  const units = useUnits();
  return (
    <Row gap="xxl" wrap>
      <Figure size="large" label="Max depth" {...readingOf('depth', dive.maxDepthM, units)} />
      <Figure size="large" label="Bottom time" {...durationReading(dive.durationS)} />
    </Row>
  );
}

export function DiveHero({ dive }: { dive: Dive }): ReactNode {
  return (
    <>
      <DiveFigures dive={dive} />
      {dive.profile && <StoredProfile {...dive.profile} />}
    </>
  );
}
