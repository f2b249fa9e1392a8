import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, EmptyState, formatInstant, ListRow, PagedList } from '../../../ui/index.ts';
import { usePages } from '../queries.ts';
import { ApplicationBadge } from '../status-badge.tsx';

interface ApplicationListProps {
  onBrowse: () => void;
  /** Shows a job beside the list, in place of opening its screen. */
  onSelect: ((jobId: string) => void) | undefined;
}

export function ApplicationList({ onBrowse, onSelect }: ApplicationListProps): ReactNode {
  const { link } = useNavigator();
  const query = usePages(['applications'], (cursor) =>
    api.GET('/api/me/job-applications', { params: { query: { cursor } } }),
  );
  return (
    <PagedList
      query={query}
      itemsOf={(page) => page.items}
      keyOf={({ id }) => id}
      empty={
        <EmptyState
          title="No applications yet"
          message="Each job that you apply for is listed here, with where it stands."
        >
          <Button label="Find jobs" onPress={onBrowse} />
        </EmptyState>
      }
      renderItem={({ job, status, appliedAt }) => (
        <ListRow
          title={job.title}
          subtitle={`${job.operatorName} · ${formatInstant(appliedAt, 'dayMonth')}`}
          trailing={
            <View>
              <ApplicationBadge status={status} />
            </View>
          }
          {...link('Job', { id: job.id })}
          {...(onSelect && { onPress: () => onSelect(job.id) })}
        />
      )}
    />
  );
}
