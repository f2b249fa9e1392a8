import { type CaseStatus, CONTENT_NOUNS, FLAG_REASONS, type ModerationCase } from '@scuba-social/core/moderation';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { Badge, Button, Card, Column, counted, formatAge, Row, Text } from '../../../ui/index.ts';
import { PersonRow } from '../../people/index.ts';
import { PhotoStrip } from '../../photos/index.ts';
import { DecisionButton } from '../decision-button.tsx';
import { useDecision } from '../queries.ts';
import { QueueList } from '../queue-list.tsx';
import { hiding, restoring, suspending } from './decisions.ts';

function Reasons({ flags }: Pick<ModerationCase, 'flags'>): ReactNode {
  const reasons = [...new Set(flags.map(({ reason }) => reason))];
  const notes = [...new Set(flags.map(({ note }) => note))].filter(Boolean);
  return (
    <Column gap="xs">
      <Row gap="xs" wrap>
        {reasons.map((reason) => (
          <Badge key={reason} icon={Flag} tone="danger" label={FLAG_REASONS[reason]} />
        ))}
      </Row>
      {notes.map((note) => (
        <Text key={note} variant="small" color="muted">
          “{note}”
        </Text>
      ))}
    </Column>
  );
}

function Case({ item }: { item: ModerationCase }): ReactNode {
  const { id, type, status, author, authorSuspended, text, photoIds, canHide, flagCount, flaggedAt } = item;
  const keeping = useDecision(
    () => api.POST('/api/moderation/cases/{id}/dismiss', { params: { path: { id } } }),
    'Kept',
  );
  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="overline" color="teal">
          {CONTENT_NOUNS[type]}
        </Text>
        <Text variant="caption" color="muted">
          {counted(flagCount, 'flag')} · {formatAge(flaggedAt)}
        </Text>
      </Row>
      <Card gap="sm" padding="md">
        {author && (
          <PersonRow person={author} avatarSize={32}>
            {authorSuspended && <Badge label="Suspended" tone="warning" />}
          </PersonRow>
        )}
        {text !== '' && <Text selectable>{text}</Text>}
        {author && photoIds.length > 0 && (
          <PhotoStrip photos={photoIds.map((photoId) => ({ ownerId: author.id, id: photoId }))} height={112} />
        )}
      </Card>
      <Reasons flags={item.flags} />
      <Row gap="sm" wrap>
        {status === 'open' && (
          <Button compact label="Keep" icon={Check} loading={keeping.isPending} onPress={() => keeping.mutate()} />
        )}
        {status === 'open' && canHide && <DecisionButton label="Hide" icon={EyeOff} decision={hiding(item)} />}
        {status === 'hidden' && <DecisionButton label="Restore" icon={Eye} decision={restoring(item)} />}
        {author && !authorSuspended && (
          <DecisionButton label="Suspend author" variant="dangerGhost" decision={suspending(author)} />
        )}
      </Row>
    </>
  );
}

export function CaseQueue({ status }: { status: Exclude<CaseStatus, 'closed'> }): ReactNode {
  return (
    <QueueList
      name={status}
      fetchPage={(page) => dataOf(api.GET('/api/moderation/cases', { params: { query: { ...page, status } } }))}
      renderItem={(item) => <Case item={item} />}
      emptyTitle={status === 'open' ? 'Nothing is flagged' : 'Nothing is hidden'}
    />
  );
}
