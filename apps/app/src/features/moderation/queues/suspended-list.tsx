import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { Row, Text } from '../../../ui/index.ts';
import { PersonAvatar } from '../../people/index.ts';
import { DecisionButton } from '../decision-button.tsx';
import { QueueList } from '../queue-list.tsx';
import { reinstating } from './decisions.ts';

export function SuspendedList(): ReactNode {
  return (
    <QueueList
      name="suspended"
      fetchPage={(query) => dataOf(api.GET('/api/moderation/suspended', { params: { query } }))}
      emptyTitle="Nobody is suspended"
      renderItem={(person) => (
        <Row gap="md">
          <PersonAvatar person={{ ...person, avatarPhotoId: null }} size={40} />
          <Text variant="strong" style={{ flex: 1 }}>
            {person.displayName}
          </Text>
          <DecisionButton label="Reinstate" decision={reinstating(person)} />
        </Row>
      )}
    />
  );
}
