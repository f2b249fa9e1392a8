import { ACTION_OUTCOMES, type AuditEntry } from '@scuba-social/core/moderation';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { DecisionEntry } from '../decision-entry.tsx';
import { QueueList } from '../queue-list.tsx';

function headlineOf({ action, subject, author, moderator }: AuditEntry): string {
  const what = author ? `${author.displayName}’s ${subject}` : subject.charAt(0).toUpperCase() + subject.slice(1);
  return `${what} ${ACTION_OUTCOMES[action]} by ${moderator?.displayName ?? 'a former moderator'}`;
}

export function AuditLog(): ReactNode {
  return (
    <QueueList
      name="log"
      fetchPage={(query) => dataOf(api.GET('/api/moderation/log', { params: { query } }))}
      renderItem={(entry) => <DecisionEntry headline={headlineOf(entry)} decision={entry} />}
      emptyTitle="No decisions yet"
    />
  );
}
