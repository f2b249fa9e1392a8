import type { Report } from '@scuba-social/core/reports';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { Badge, Row } from '../../ui/index.ts';
import { SEVERITY_LOOKS } from './wording.ts';

/** How serious a report is and how far to trust it. Nothing for a plain one. */
export function ReportBadges({ report: { severity, verified, resolvedAt, hidden } }: { report: Report }): ReactNode {
  const resolved = resolvedAt !== null;
  if (severity === 'info' && !verified && !resolved && !hidden) return null;
  return (
    <Row gap="xs" wrap>
      {resolved && <Badge label="Resolved" />}
      {!resolved && severity !== 'info' && <Badge {...SEVERITY_LOOKS[severity]} />}
      {verified && <Badge label="Verified" tone="success" icon={BadgeCheck} />}
      {!resolved && !verified && severity === 'danger' && <Badge label="Unconfirmed" />}
      {hidden && <Badge label="Hidden by a moderator" tone="warning" />}
    </Row>
  );
}
