import { type Application, canWithdraw } from '@scuba-social/core/jobs';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { Button, Card, Column, confirm, formatInstant, Row, Text } from '../../../ui/index.ts';
import { useJobsAction } from '../queries.ts';
import { ApplicationBadge } from '../status-badge.tsx';

export function ApplicationStanding({
  application: { id, status, appliedAt },
}: {
  application: Application;
}): ReactNode {
  const withdrawal = useJobsAction(() =>
    api.POST('/api/me/job-applications/{id}/withdrawal', { params: { path: { id } } }),
  );

  async function withdraw(): Promise<void> {
    const message = 'The employer is told, and you cannot apply for this job again.';
    if (
      await confirm({
        title: 'Withdraw your application?',
        message,
        confirmLabel: 'Withdraw application',
        destructive: true,
      })
    ) {
      withdrawal.mutate();
    }
  }

  return (
    <Card>
      <Row gap="md" wrap>
        <Column gap="xs" grow>
          <Row gap="sm" wrap>
            <Text variant="strong">Your application</Text>
            <ApplicationBadge status={status} />
          </Row>
          <Text variant="small" color="muted">
            Sent {formatInstant(appliedAt, 'date')}
          </Text>
        </Column>
        {canWithdraw(status) && (
          <Button label="Withdraw" variant="dangerGhost" compact loading={withdrawal.isPending} onPress={withdraw} />
        )}
      </Row>
    </Card>
  );
}
