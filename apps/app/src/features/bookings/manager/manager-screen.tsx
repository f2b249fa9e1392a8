import {
  BOOKING_STATUS_LABELS,
  type Booking,
  type BookingFilters,
  bookingFiltersSchema,
  bookingStatusSchema,
} from '@scuba-social/core/bookings';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { $api } from '../../../api/index.ts';
import { useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Button,
  Chip,
  Column,
  DateField,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Screen,
  SearchField,
  Select,
  Sheet,
  Tabs,
  useIsWide,
} from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { itemsOf } from '../queries.ts';
import { ManagerRow, TableHead } from './booking-table.tsx';
import { useOperatorBookings } from './queries.ts';

const ANY = 'any';
const WHEN = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'all', label: 'All, newest first' },
] as const;
const STATUSES = bookingStatusSchema.options.map((value) => ({ value, label: BOOKING_STATUS_LABELS[value] }));
const NO_FILTERS = { status: undefined, offeringId: undefined, day: undefined, slotId: undefined, userId: undefined };

function FilterFields({
  operatorId,
  filters,
  grow,
}: {
  operatorId: string;
  filters: BookingFilters;
  grow?: boolean;
}): ReactNode {
  const setParams = useSetParams('BookingManager');
  const offerings = $api.useQuery('get', '/api/operators/{operatorId}/offerings', {
    params: { path: { operatorId }, query: { limit: 100 } },
  });
  const choose = (name: keyof BookingFilters) => (value: string) =>
    setParams({ [name]: value === ANY ? undefined : value });
  const titles = offerings.data?.items.map(({ id, title }) => ({ value: id, label: title })) ?? [];
  return (
    <>
      <Select
        grow={grow}
        label="Status"
        options={[{ value: ANY, label: 'Any status' }, ...STATUSES]}
        value={filters.status ?? ANY}
        onChange={choose('status')}
      />
      <Select
        grow={grow}
        label="Offering"
        options={[{ value: ANY, label: 'Any offering' }, ...titles]}
        value={filters.offeringId ?? ANY}
        onChange={choose('offeringId')}
      />
      {/* A day decides by itself whether it is past or to come. */}
      <DateField
        grow={grow}
        label="Day of departure"
        value={filters.day ?? ''}
        onChange={(day) => setParams({ day: day || undefined, when: 'all' })}
      />
    </>
  );
}

function BookingManager(): ReactNode {
  const { operatorId, ...params } = useParams('BookingManager');
  const setParams = useSetParams('BookingManager');
  const wide = useIsWide();
  const [isFiltering, setFiltering] = useState(false);
  const [search, setSearch] = useState(params.search ?? '');
  const searched = useDeferredValue(search.trim() || undefined);
  const filters = bookingFiltersSchema.safeParse({ when: 'upcoming', ...params, search: searched }).data ?? {
    when: 'upcoming',
  };
  const query = useOperatorBookings(operatorId, filters);
  const filterCount = Object.keys(NO_FILTERS).filter((name) => filters[name as keyof BookingFilters]).length;

  function type(text: string): void {
    setSearch(text);
    setParams({ search: text || undefined });
  }
  const empty =
    filterCount > 0 || searched ? (
      <EmptyState icon={SearchX} title="No booking matches" message="Try fewer words or filters.">
        {filters.when !== 'all' && <Button label="Search all dates" onPress={() => setParams({ when: 'all' })} />}
      </EmptyState>
    ) : (
      <EmptyState title="No bookings here yet" message="They appear the moment that a diver books one of your dates." />
    );

  return (
    <Screen title="Booking manager" scroll={false} width="wide">
      <Column gap="md" padding="lg">
        <Row gap="sm">
          <SearchField grow label="Search by name or group code" maxLength={100} value={search} onChange={type} />
          {!wide && (
            <IconButton
              icon={SlidersHorizontal}
              label="Filters"
              count={filterCount}
              onPress={() => setFiltering(true)}
            />
          )}
          {wide && filterCount > 0 && <Chip label="Clear filters" onPress={() => setParams(NO_FILTERS)} />}
        </Row>
        {wide && (
          <Row gap="md" align="flex-start">
            <FilterFields grow operatorId={operatorId} filters={filters} />
          </Row>
        )}
      </Column>
      <Tabs label="Bookings to show" options={WHEN} value={filters.when} onChange={(when) => setParams({ when })} />
      <TableHead />
      <PagedList
        query={query}
        itemsOf={itemsOf<Booking>}
        keyOf={(booking) => booking.id}
        renderItem={(booking) => <ManagerRow booking={booking} />}
        empty={empty}
      />
      <Sheet
        visible={isFiltering}
        title="Filters"
        onClose={() => setFiltering(false)}
        footer={
          <>
            <Button label="Show bookings" variant="primary" onPress={() => setFiltering(false)} />
            <Button label="Clear filters" variant="ghost" onPress={() => setParams(NO_FILTERS)} />
          </>
        }
      >
        <FilterFields operatorId={operatorId} filters={filters} />
      </Sheet>
    </Screen>
  );
}

export function BookingManagerScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('BookingManager').operatorId} title="Booking manager">
      {() => <BookingManager />}
    </ShopGate>
  );
}
