import { LIMITS } from '@scuba-social/core/common';
import { type Offering, type OfferingSearch, offeringSearchSchema } from '@scuba-social/core/offerings';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useParams, useSetParams } from '../../navigation/index.ts';
import { Button, Chip, Column, EmptyState, PagedList, Row, Screen, SearchField, space } from '../../ui/index.ts';
import { Placements } from '../marketing/index.ts';
import { DatesFilter } from './dates-filter.tsx';
import { OfferingCard } from './offering-card.tsx';
import { useOfferingSearch } from './queries.ts';
import { KIND_OPTIONS } from './wording.ts';

const MIN_CARD_WIDTH = 300;
const FILTERS = offeringSearchSchema.keyof().options;
const NO_FILTERS = Object.fromEntries(FILTERS.map((filter) => [filter, undefined]));

const itemsOf = (page: { items: Offering[] }): Offering[] => page.items;

/** A filter that the URL has garbled is left out, and the others still apply. */
function readSearch(params: Record<string, unknown>): OfferingSearch {
  return Object.fromEntries(
    FILTERS.map((filter) => [filter, offeringSearchSchema.shape[filter].safeParse(params[filter]).data]),
  );
}

export function OfferingsScreen(): ReactNode {
  const search = readSearch(useParams('Offerings'));
  const setParams = useSetParams('Offerings');
  const [typed, setTyped] = useState(search.q ?? '');
  const [columns, setColumns] = useState(1);
  const deferred = { ...search, q: useDeferredValue(search.q) };
  const query = useOfferingSearch(deferred);
  const first = query.data?.pages[0]?.items[0];

  function type(text: string): void {
    setTyped(text);
    setParams({ q: text.trim() || undefined });
  }

  function clear(): void {
    setTyped('');
    setParams(NO_FILTERS);
  }

  const empty = Object.values(search).some(Boolean) ? (
    <EmptyState title="Nothing matches" message="Try other dates, or a wider place such as the country.">
      <Button label="Clear the search" onPress={clear} />
    </EmptyState>
  ) : (
    <EmptyState title="Nothing to book yet" message="Trips, courses and rentals appear here as shops publish them." />
  );

  return (
    <Screen title="Trips and courses" width="wide" scroll={false}>
      <Column gap="xs" style={{ paddingHorizontal: space.lg }}>
        <SearchField
          label="Search by place, site or shop"
          value={typed}
          onChange={type}
          maxLength={LIMITS.nameLength}
        />
        <Row wrap style={{ columnGap: space.sm }}>
          <DatesFilter value={search} onChange={setParams} />
          {KIND_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={`${label}s`}
              selected={search.kind === value}
              onPress={() => setParams({ kind: search.kind === value ? undefined : value })}
            />
          ))}
          {search.siteId && (
            <Chip label={first?.site?.name ?? 'One site'} onRemove={() => setParams({ siteId: undefined })} />
          )}
          {search.operatorId && (
            <Chip label={first?.operatorName ?? 'One shop'} onRemove={() => setParams({ operatorId: undefined })} />
          )}
        </Row>
      </Column>
      <View
        style={{ flex: 1 }}
        onLayout={({ nativeEvent: { layout } }) => setColumns(Math.max(1, Math.floor(layout.width / MIN_CARD_WIDTH)))}
      >
        <PagedList
          query={query}
          itemsOf={itemsOf}
          keyOf={({ id }) => id}
          numColumns={columns}
          ItemSeparatorComponent={null}
          contentContainerStyle={{ padding: space.sm }}
          ListHeaderComponent={<Placements query={{ ...deferred, surface: 'search' }} style={{ margin: space.sm }} />}
          empty={empty}
          renderItem={(offering) => (
            <OfferingCard offering={offering} from={search.from} style={{ flexGrow: 1, margin: space.sm }} />
          )}
        />
      </View>
    </Screen>
  );
}
