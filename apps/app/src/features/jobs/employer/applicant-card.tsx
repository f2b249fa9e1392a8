import { tierLabel } from '@scuba-social/core/certifications';
import {
  APPLICATION_STATUSES,
  type Applicant,
  type EmployerStatus,
  employerStatusSchema,
  hasRating,
  type Job,
} from '@scuba-social/core/jobs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Badge, Button, Card, Column, confirm, formatAge, Menu, Row, Sheet, Text } from '../../../ui/index.ts';
import { AttachmentCard } from '../../messages/index.ts';
import { PersonAvatar } from '../../people/index.ts';
import { useJobsAction } from '../queries.ts';
import { ApplicationBadge } from '../status-badge.tsx';

interface ApplicantProps {
  job: Job;
  applicant: Applicant;
}

function StatusMenu({ job: { operatorId }, applicant: { id, status, person } }: ApplicantProps): ReactNode {
  const change = useJobsAction((next: EmployerStatus) =>
    api.PUT('/api/operators/{operatorId}/applicants/{id}/status', {
      params: { path: { operatorId, id } },
      body: { status: next },
    }),
  );
  if (status === 'withdrawn') return null;
  return (
    <Menu
      label={`${person.displayName} is told of a change`}
      items={employerStatusSchema.options.map((next) => ({
        label: APPLICATION_STATUSES[next],
        disabled: next === status,
        onPress: () => change.mutate(next),
      }))}
      trigger={(open) => (
        <Button label="Set status" icon={ChevronDown} compact loading={change.isPending} onPress={open} />
      )}
    />
  );
}

function InviteButton({ job: { operatorId }, applicant: { id, person } }: ApplicantProps): ReactNode {
  const invitation = useJobsAction(() =>
    api.POST('/api/operators/{operatorId}/applicants/{id}/invitation', { params: { path: { operatorId, id } } }),
  );

  async function invite(): Promise<void> {
    const message =
      'Staff handle bookings, check-ins, rentals and customer messages. They never see payouts, marketing or applicants.';
    if (await confirm({ title: `Invite ${person.displayName} as staff?`, message, confirmLabel: 'Send invitation' }))
      invitation.mutate();
  }

  return (
    <Button label="Invite as staff" icon={UserPlus} variant="primary" loading={invitation.isPending} onPress={invite} />
  );
}

export function ApplicantCard(props: ApplicantProps): ReactNode {
  const { person, status, tier, team, text, attachment, appliedAt, conversationId } = props.applicant;
  const { link } = useNavigator();
  const [isReading, setReading] = useState(false);
  return (
    <Card>
      <Column role="group" aria-label={person.displayName} gap="md">
        <Row gap="md">
          <PersonAvatar person={person} />
          <Column grow>
            <Text variant="strong">{person.displayName}</Text>
            <Text variant="small" color="muted">
              {tier === null ? 'No rating' : tierLabel(tier)} · {formatAge(appliedAt)}
            </Text>
          </Column>
        </Row>
        <Row gap="xs" wrap>
          <ApplicationBadge status={status} />
          {!hasRating(props.job.minCertLevel, tier) && <Badge label="Below the required rating" tone="danger" />}
          {team === 'invited' && <Badge label="Invited as staff" tone="info" />}
          {team === 'member' && <Badge label="On your staff" tone="success" />}
        </Row>
        <Text variant="small" color={attachment ? 'text' : 'muted'} numberOfLines={3}>
          {attachment ? text : 'A moderator has hidden this application.'}
        </Text>
        <Row gap="xs" wrap>
          <StatusMenu {...props} />
          {attachment && <Button label="Profile" variant="ghost" compact onPress={() => setReading(true)} />}
          <Button label="Message" variant="ghost" compact {...link('Conversation', { id: conversationId })} />
        </Row>
        {status === 'hired' && team === 'outside' && <InviteButton {...props} />}
      </Column>
      {attachment && (
        <Sheet visible={isReading} title={person.displayName} onClose={() => setReading(false)}>
          <Text selectable>{text}</Text>
          <AttachmentCard attachment={attachment} />
        </Sheet>
      )}
    </Card>
  );
}
