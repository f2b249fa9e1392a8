import { type CancellationPolicy, describePolicy } from '@scuba-social/core/bookings';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Text } from '../../../ui/index.ts';

export function PolicyNote({ policy }: { policy: CancellationPolicy }): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <Icon icon={Undo2} color="muted" />
      <Column grow>
        <Text variant="label">If you cancel</Text>
        <Text variant="small" color="muted">
          {describePolicy(policy)}
        </Text>
      </Column>
    </Row>
  );
}
