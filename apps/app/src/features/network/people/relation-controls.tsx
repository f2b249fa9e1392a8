import type { PersonSummary } from '@scuba-social/core/people';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Badge, Button, IconButton, Row } from '../../../ui/index.ts';
import { useFriendActions } from './use-friend-actions.ts';

/** The next step with someone. `primary` where it is the screen's main action. */
export function RelationControls({ person, primary }: { person: PersonSummary; primary?: boolean }): ReactNode {
  const { add, withdraw, accept, decline, busy } = useFriendActions(person);
  const name = person.displayName;
  const button = { compact: true, loading: busy, variant: primary ? 'primary' : 'secondary' } as const;
  switch (person.relation) {
    case 'self':
      return null;
    case 'friend':
      return <Badge label="Friends" tone="info" icon={UserCheck} />;
    case 'none':
      return (
        <Button
          {...button}
          icon={UserPlus}
          label="Add friend"
          accessibilityLabel={`Add friend ${name}`}
          onPress={add}
        />
      );
    case 'request_sent':
      return (
        <Button
          {...button}
          variant="ghost"
          label="Cancel request"
          accessibilityLabel={`Cancel request to ${name}`}
          onPress={withdraw}
        />
      );
    case 'request_received':
      return (
        <Row gap="xs">
          <Button {...button} label="Accept" accessibilityLabel={`Accept ${name}`} onPress={accept} />
          <IconButton icon={X} label={`Decline ${name}`} color="muted" onPress={decline} />
        </Row>
      );
  }
}
