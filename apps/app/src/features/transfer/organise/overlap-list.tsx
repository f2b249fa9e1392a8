import type { Dive } from '@scuba-social/core/logbook';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { Button, Card, Column, Divider, EmptyState, LongList, space } from '../../../ui/index.ts';
import { startLabel } from '../../logbook/index.ts';
import { RecordRow } from '../record-row.tsx';

const LIST_STYLE = { paddingHorizontal: space.lg, paddingBottom: space.lg };
const ACTION_STYLE = { ...LIST_STYLE, paddingTop: space.xs, alignItems: 'flex-start' } as const;

export function OverlapList({
  pairs,
  onMerge,
}: {
  pairs: [Dive, Dive][];
  onMerge: (pair: [Dive, Dive]) => void;
}): ReactNode {
  if (pairs.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="No overlaps"
        message="No two of your dives were under water at the same time."
      />
    );
  }
  return (
    <LongList
      data={pairs}
      keyExtractor={([, later]) => later.id}
      contentContainerStyle={LIST_STYLE}
      renderItem={({ item: pair }) => (
        <Column style={{ paddingTop: space.lg }}>
          <Card padding="none">
            <RecordRow dive={pair[0]} />
            <Divider />
            <RecordRow dive={pair[1]} />
            <Column style={ACTION_STYLE}>
              <Button
                label="Merge"
                accessibilityLabel={`Merge the dives of ${startLabel(pair[0])}`}
                icon={Merge}
                compact
                onPress={() => onMerge(pair)}
              />
            </Column>
          </Card>
        </Column>
      )}
    />
  );
}
