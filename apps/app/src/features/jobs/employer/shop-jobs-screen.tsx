import { JOB_TYPES, type PostedJob } from '@scuba-social/core/jobs';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Badge, Button, counted, EmptyState, ListRow, PagedList, Screen } from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { usePages } from '../queries.ts';

function StateBadge({ job: { hidden, open, newApplicantCount } }: { job: PostedJob }): ReactNode {
  if (hidden) return <Badge label="Hidden" tone="danger" />;
  if (!open) return <Badge label="Closed" />;
  return newApplicantCount > 0 ? (
    <Badge label={`${newApplicantCount} new`} tone="warning" />
  ) : (
    <Badge label="Open" tone="success" />
  );
}

function ShopJobs({ operatorId }: { operatorId: string }): ReactNode {
  const { link } = useNavigator();
  const query = usePages(['shop', operatorId], (cursor) =>
    api.GET('/api/operators/{operatorId}/jobs', { params: { path: { operatorId }, query: { cursor } } }),
  );
  const post = { label: 'Post a job', variant: 'primary', icon: Plus, ...link('JobEditor', { operatorId }) } as const;
  return (
    <Screen
      title="Job posts"
      scroll={false}
      actions={Boolean(query.data?.pages[0]?.items.length) && <Button compact {...post} />}
    >
      <PagedList
        query={query}
        itemsOf={(page) => page.items}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            title="Need another pair of fins?"
            message="Posting is free. Applicants come with their ratings, and only you see them."
          >
            <Button {...post} />
          </EmptyState>
        }
        renderItem={(job) => (
          <ListRow
            title={job.title}
            subtitle={`${JOB_TYPES[job.type]} · ${counted(job.applicantCount, 'applicant')}`}
            trailing={
              <View>
                <StateBadge job={job} />
              </View>
            }
            {...link('PostedJob', { operatorId, id: job.id })}
          />
        )}
      />
    </Screen>
  );
}

export function ShopJobsScreen(): ReactNode {
  const { operatorId } = useParams('ShopJobs');
  return (
    <ShopGate operatorId={operatorId} title="Job posts" ownerOnly>
      {() => <ShopJobs operatorId={operatorId} />}
    </ShopGate>
  );
}
