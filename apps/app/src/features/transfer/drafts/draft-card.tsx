import type { Dive } from '@scuba-social/core/logbook';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, Button, Card, Column, IconButton, Row } from '../../../ui/index.ts';
import { siteLabel, startLabel } from '../../logbook/index.ts';
import { RecordRow } from '../record-row.tsx';

export interface Draft {
  dive: Dive;
  /** The rules that it breaks. With any, it cannot be confirmed. */
  faults: string[];
}

interface DraftCardProps {
  draft: Draft;
  onConfirm: () => void;
  onDelete: () => void;
}

export function DraftCard({ draft: { dive, faults }, onConfirm, onDelete }: DraftCardProps): ReactNode {
  const navigator = useNavigator();
  const name = `${siteLabel(dive)}, ${startLabel(dive)}`;
  const doubts = dive.origins.flatMap(({ problems }) => problems);
  const editLabel = faults.length > 0 ? 'Fix' : 'Edit';
  return (
    <Card padding="none">
      <RecordRow dive={dive} />
      <Column gap="md" padding="lg" style={{ paddingTop: 0 }}>
        {faults.length + doubts.length > 0 && <Banner tone="warning" message={[...doubts, ...faults].join('\n')} />}
        <Row gap="sm">
          {faults.length === 0 && (
            <Button label="Confirm" accessibilityLabel={`Confirm ${name}`} icon={Check} compact onPress={onConfirm} />
          )}
          <Button
            label={editLabel}
            accessibilityLabel={`${editLabel} ${name}`}
            icon={Pencil}
            compact
            {...navigator.link('EditDive', { id: dive.id })}
          />
          <Column grow />
          <IconButton icon={Trash2} label={`Delete ${name}`} color="muted" onPress={onDelete} />
        </Row>
      </Column>
    </Card>
  );
}
