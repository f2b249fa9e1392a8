import type { JobFilters } from '@scuba-social/core/jobs';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { api } from '../../../api/index.ts';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Text,
  toast,
} from '../../../ui/index.ts';
import { useJobsAction, useSavedSearches } from '../queries.ts';

export function SavedSearchList({ onOpen }: { onOpen: (filters: JobFilters) => void }): ReactNode {
  const query = useSavedSearches();
  const restoring = useJobsAction((body: JobFilters) => api.POST('/api/me/job-searches', { body }));
  const removal = useJobsAction(async ({ id, filters }: { id: string; filters: JobFilters }) => {
    await api.DELETE('/api/me/job-searches/{id}', { params: { path: { id } } });
    toast('Search removed', { action: { label: 'Undo', onPress: () => restoring.mutate(filters) } });
  });
  return (
    <QueryView query={query}>
      {(searches) =>
        searches.length === 0 ? (
          <EmptyState
            icon={BellRing}
            title="No saved searches"
            message="Save one, and you will be told of each new job that matches."
          >
            <Button label="Find jobs" onPress={() => onOpen({})} />
          </EmptyState>
        ) : (
          <ScrollView>
            <Column gap="md" padding="lg">
              <ListGroup>
                {searches.map((search) => (
                  <Row key={search.id}>
                    <Column grow>
                      <ListRow
                        icon={BellRing}
                        title={search.label}
                        trailing={null}
                        onPress={() => onOpen(search.filters)}
                      />
                    </Column>
                    <IconButton
                      icon={Trash}
                      label={`Remove ${search.label}`}
                      color="muted"
                      onPress={() => removal.mutate(search)}
                    />
                  </Row>
                ))}
              </ListGroup>
              <Text variant="small" color="muted">
                You are told once of each new job that matches.
              </Text>
            </Column>
          </ScrollView>
        )
      }
    </QueryView>
  );
}
