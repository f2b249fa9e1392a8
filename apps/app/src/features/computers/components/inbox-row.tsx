import { makeDive } from '@scuba-social/core/logbook';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { CheckMark, Icon, ListRow, Text, Touchable } from '../../../ui/index.ts';
import { DiveRow } from '../../logbook/index.ts';
import { isDuplicate, type ReviewedDive } from '../inbox/review.ts';

interface InboxRowProps {
  dive: ReviewedDive;
  isTicked: boolean;
  onToggle(): void;
}

export function InboxRow({ dive, isTicked, onToggle }: InboxRowProps): ReactNode {
  const { preview } = dive;
  if (!preview.dive) {
    const warning = <Icon icon={TriangleAlert} size={24} color="warning" />;
    return <ListRow leading={warning} title="This dive cannot be read" subtitle={preview.damage} />;
  }

  const { number, startAt, maxDepthM, durationS } = preview.dive;
  const id = String(dive.id);
  const profile = { id, sampleCount: 1, avgDepthM: null, sparkline: preview.sparkline };
  // A computer knows no site, so its own count names the dive.
  const siteName = number ? `Dive ${number}` : 'Dive';
  const isSkipped = isDuplicate(dive);
  const note = isSkipped ? 'Skipped: already in your log' : dive.note;
  const row = (
    <DiveRow
      dive={makeDive({ id, startAt, maxDepthM, durationS, profile, siteName })}
      leading={isSkipped ? <Icon icon={CopyCheck} size={24} color="muted" /> : <CheckMark checked={isTicked} />}
      marks={
        note && (
          <Text variant="caption" color={isSkipped ? 'muted' : 'warning'} style={{ width: '100%' }}>
            {note}
          </Text>
        )
      }
    />
  );
  if (isSkipped) return row;
  return (
    <Touchable role="checkbox" aria-checked={isTicked} onPress={onToggle}>
      {row}
    </Touchable>
  );
}
