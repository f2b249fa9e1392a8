import type { PostedJob } from '@scuba-social/core/jobs';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  counted,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  Section,
  toast,
} from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { JobHero } from '../board/job-facts.tsx';
import { useJobsAction, usePages } from '../queries.ts';
import { ApplicantCard } from './applicant-card.tsx';
import { PostedJobGate } from './posted-job-gate.tsx';

function Applicants({ job }: { job: PostedJob }): ReactNode {
  const path = { operatorId: job.operatorId, id: job.id };
  const query = usePages(['applicants', path], (cursor) =>
    api.GET('/api/operators/{operatorId}/jobs/{id}/applicants', { params: { path, query: { cursor } } }),
  );
  return (
    <>
      <QueryView query={query}>
        {({ pages }) =>
          pages[0]?.items.length ? (
            pages
              .flatMap((page) => page.items)
              .map((applicant) => <ApplicantCard key={applicant.id} job={job} applicant={applicant} />)
          ) : (
            <EmptyState icon={Users} title="Nobody has applied yet" message="You are told when someone does." />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show earlier applicants"
          variant="ghost"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function PostedJobPage({ job }: { job: PostedJob }): ReactNode {
  const { operatorId, id, open } = job;
  const { link } = useNavigator();
  const toggle = useJobsAction(async () => {
    await api.PUT('/api/operators/{operatorId}/jobs/{id}/open', {
      params: { path: { operatorId, id } },
      body: { open: !open },
    });
    toast(open ? 'The job is off the board' : 'The job is back on the board');
  });
  return (
    <Screen
      title="Job post"
      hero={<JobHero job={job} />}
      actions={
        <>
          <IconButton icon={Eye} label="See the public post" {...link('Job', { id })} />
          <IconButton icon={Pencil} label="Edit job" {...link('JobEditor', { operatorId, id })} />
        </>
      }
    >
      {job.hidden && (
        <Banner
          tone="danger"
          message="A moderator has hidden this post."
          action={{ label: 'See why', ...link('Standing') }}
        />
      )}
      <Section
        title={counted(job.applicantCount, 'applicant')}
        action={
          <Button
            label={open ? 'Close job' : 'Reopen job'}
            variant="ghost"
            compact
            loading={toggle.isPending}
            onPress={() => toggle.mutate()}
          />
        }
      >
        <Applicants job={job} />
      </Section>
    </Screen>
  );
}

export function PostedJobScreen(): ReactNode {
  const { operatorId, id } = useParams('PostedJob');
  return (
    <ShopGate operatorId={operatorId} title="Job post" ownerOnly>
      {() => (
        <PostedJobGate operatorId={operatorId} id={id}>
          {(job) => <PostedJobPage key={job.id} job={job} />}
        </PostedJobGate>
      )}
    </ShopGate>
  );
}
