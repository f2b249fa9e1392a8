import Lock from 'lucide-react-native/icons/lock';
import { Fragment, type ReactNode } from 'react';
import { useParams, useSetParams } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { EmptyState, Screen, Tabs } from '../../../ui/index.ts';
import { VerificationQueue } from '../../certifications/index.ts';
import { SiteQueue } from '../../sites/index.ts';
import { useWaiting } from '../queries.ts';
import { AuditLog } from './audit-log.tsx';
import { CaseQueue } from './case-queue.tsx';
import { SuspendedList } from './suspended-list.tsx';

/** A tab whose `value` is the name of one of the server's queues shows how much waits there. */
const TABS = [
  { value: 'flags', label: 'Flags', content: <CaseQueue status="open" /> },
  { value: 'sites', label: 'Sites', content: <SiteQueue /> },
  { value: 'certifications', label: 'Cards', content: <VerificationQueue /> },
  { value: 'hidden', label: 'Hidden', content: <CaseQueue status="hidden" /> },
  { value: 'suspended', label: 'Suspended', content: <SuspendedList /> },
  { value: 'log', label: 'Audit log', content: <AuditLog /> },
] as const;

function Queues(): ReactNode {
  const { tab } = useParams('Moderation');
  const setParams = useSetParams('Moderation');
  const waiting = useWaiting();
  const { value, content } = TABS.find((option) => option.value === tab) ?? TABS[0];
  const options = TABS.map((option) => ({ ...option, count: waiting[option.value] }));
  return (
    <>
      <Tabs label="Queues" options={options} value={value} onChange={(chosen) => setParams({ tab: chosen })} />
      <Fragment key={value}>{content}</Fragment>
    </>
  );
}

export function ModerationScreen(): ReactNode {
  return (
    <Screen title="Moderation" scroll={false}>
      {useMe().role === 'moderator' ? (
        <Queues />
      ) : (
        <EmptyState icon={Lock} title="Not allowed" message="Only moderators can open this." />
      )}
    </Screen>
  );
}
