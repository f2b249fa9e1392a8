import type { Dive } from '@scuba-social/core/logbook';
import type { ReactNode } from 'react';
import { Text } from '../../ui/index.ts';
import { DiveRow } from '../logbook/index.ts';
import { sourceOf } from './wording.ts';

/** A dive with its source, trip and tags, which tell it from another record of the same one. */
export function RecordRow({ dive, leading }: { dive: Dive; leading?: ReactNode }): ReactNode {
  const marks = (
    <Text variant="caption" color="muted" numberOfLines={1} style={{ width: '100%' }}>
      {[sourceOf(dive), dive.trip, ...dive.tags].filter(Boolean).join(' · ')}
    </Text>
  );
  return <DiveRow dive={dive} leading={leading} marks={marks} />;
}
