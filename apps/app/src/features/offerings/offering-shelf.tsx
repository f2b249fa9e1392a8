import type { OfferingSearch } from '@scuba-social/core/offerings';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useNavigator } from '../../navigation/index.ts';
import { Button, QueryView, Section, Skeleton, space, Text } from '../../ui/index.ts';
import { OfferingCard } from './offering-card.tsx';
import { useOfferingSearch } from './queries.ts';

const SHOWN = 8;

interface OfferingShelfProps {
  title: string;
  search: OfferingSearch;
  /** Said when there is nothing to book. Without it, the shelf appears only once it has something. */
  emptyText?: string;
}

/** A few offerings in a row, on the page of a site or a shop. */
export function OfferingShelf({ title, search, emptyText }: OfferingShelfProps): ReactNode {
  const { link } = useNavigator();
  const query = useOfferingSearch(search, SHOWN);
  const offerings = query.data?.pages[0]?.items ?? [];
  if (offerings.length === 0 && !emptyText) return null;
  const seeAll = offerings.length > 2 && (
    <Button compact variant="ghost" label="See all" {...link('Offerings', search)} />
  );
  return (
    <Section title={title} action={seeAll}>
      <QueryView query={query} skeleton={<Skeleton height={260} />}>
        {() =>
          offerings.length === 0 ? (
            <Text color="muted">{emptyText}</Text>
          ) : (
            <ScrollView horizontal contentContainerStyle={{ gap: space.md }}>
              {offerings.map((offering) => (
                <OfferingCard key={offering.id} offering={offering} style={{ width: 280 }} />
              ))}
            </ScrollView>
          )
        }
      </QueryView>
    </Section>
  );
}
