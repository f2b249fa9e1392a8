import { CERTIFICATIONS_TOPIC } from '@scuba-social/core/certifications';
import { useInfiniteQuery } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import {
  Button,
  formatInstant,
  ListGroup,
  ListRow,
  QueryView,
  Section,
  SkeletonRows,
  Text,
} from '../../../ui/index.ts';

export function ScanHistory({ id }: { id: string }): ReactNode {
  const query = useInfiniteQuery({
    queryKey: ['card-scans', id],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/api/certifications/{id}/scans', { params: { path: { id }, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { live: [CERTIFICATIONS_TOPIC], offline: true },
  });
  // With no signal, the code is all that matters on this screen.
  if (!query.data && query.isPaused) return null;
  return (
    <Section title="Who scanned it">
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {(scans) =>
          scans.length === 0 ? (
            <Text color="muted">Nobody yet. Each shop that looks this card up is listed here.</Text>
          ) : (
            <ListGroup>
              {scans.map((scan) => (
                <ListRow
                  key={scan.id}
                  icon={ScanLine}
                  title={scan.operatorName}
                  subtitle={`${scan.staffName ?? 'Former staff'} · ${formatInstant(scan.scannedAt)}`}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show earlier scans"
          variant="ghost"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
