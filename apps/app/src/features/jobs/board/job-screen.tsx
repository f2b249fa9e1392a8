import { type Job, jobPath } from '@scuba-social/core/jobs';
import Share2 from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { serverUrl } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useSession } from '../../../session/index.ts';
import {
  Button,
  IconButton,
  isMissing,
  ListGroup,
  ListRow,
  Screen,
  Section,
  shareWithToast,
  Text,
} from '../../../ui/index.ts';
import { FlagButton } from '../../moderation/index.ts';
import { JobFallback } from '../job-fallback.tsx';
import { useApplicationFor, useJob } from '../queries.ts';
import { ApplicationStanding } from '../seeker/application-standing.tsx';
import { JobFacts, JobHero } from './job-facts.tsx';

function JobPage({ job }: { job: Job }): ReactNode {
  const { id, operatorId, operatorName } = job;
  const { link } = useNavigator();
  const application = useApplicationFor(id).data;
  const isOwn = useSession(({ me }) => me?.role === 'operator_owner' && me.operatorId === operatorId);
  const share = (): Promise<void> =>
    shareWithToast(`${job.title} at ${operatorName}: ${serverUrl}${jobPath(id)}`, 'Link copied');

  function mainAction(): ReactNode {
    if (isOwn) return <Button label="Manage this job" variant="primary" {...link('PostedJob', { operatorId, id })} />;
    if (application) {
      return (
        <Button
          label="Message the employer"
          variant="primary"
          {...link('Conversation', { id: application.conversationId })}
        />
      );
    }
    return job.open && <Button label="Apply" variant="primary" {...link('Apply', { id })} />;
  }

  return (
    <Screen
      title="Job"
      hero={<JobHero job={job} />}
      footer={mainAction()}
      actions={
        <>
          <IconButton icon={Share2} label="Share" onPress={share} />
          {!isOwn && <FlagButton type="job" id={id} />}
        </>
      }
    >
      {application && <ApplicationStanding application={application} />}
      <JobFacts job={job} />
      <Section title="About the job">
        <Text selectable>{job.description}</Text>
      </Section>
      <ListGroup>
        <ListRow
          icon={Store}
          title={operatorName}
          subtitle="Their trips, sites and other jobs"
          {...link('Shop', { id: operatorId })}
        />
      </ListGroup>
    </Screen>
  );
}

export function JobView({ id }: { id: string }): ReactNode {
  const query = useJob(id);
  return query.data && !isMissing(query.error) ? <JobPage job={query.data} /> : <JobFallback query={query} />;
}

export function JobScreen(): ReactNode {
  return <JobView id={useParams('Job').id} />;
}
