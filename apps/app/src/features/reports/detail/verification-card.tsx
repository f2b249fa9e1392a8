import { type Report, VERIFICATIONS_NEEDED, verifyRefusal } from '@scuba-social/core/reports';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useMe } from '../../../session/index.ts';
import { Button, Card, Column, counted, ProgressBar, Row, Text } from '../../../ui/index.ts';
import { useReportChange } from '../queries.ts';

const PATH = '/api/reports/{id}/verification';

export function VerificationCard({ report }: { report: Report }): ReactNode {
  const { id, revision, verifyCount, verifierIds, verified } = report;
  const me = useMe();
  const isMine = verifierIds.includes(me.id);
  const mayVerify = !isMine && verifyRefusal(report, me.id) === null;
  const change = useReportChange(() =>
    isMine
      ? api.DELETE(PATH, { params: { path: { id } } })
      : api.PUT(PATH, { params: { path: { id }, query: { revision } } }),
  );
  const act = { compact: true, loading: change.isPending, onPress: () => change.mutate() };
  const note = isMine ? 'You confirmed this.' : mayVerify && 'Only if you saw it yourself.';
  return (
    <Card gap="md">
      <Row gap="md">
        <Column grow>
          <Text variant="strong" role="status">
            {verified
              ? `Confirmed by ${counted(verifyCount, 'diver')}`
              : `${verifyCount} of ${VERIFICATIONS_NEEDED} confirmations`}
          </Text>
          {note && (
            <Text variant="small" color="muted">
              {note}
            </Text>
          )}
        </Column>
        {mayVerify && <Button label="Verify" icon={BadgeCheck} variant="primary" {...act} />}
        {isMine && <Button label="Undo" variant="ghost" {...act} />}
      </Row>
      {!verified && <ProgressBar label="Confirmations" value={verifyCount / VERIFICATIONS_NEEDED} />}
    </Card>
  );
}
