import { distanceKm, idSchema } from '@scuba-social/core/common';
import { REPORT_TYPES, type Report, reportTypeSchema } from '@scuba-social/core/reports';
import { roundTo } from '@scuba-social/core/units';
import { useInfiniteQuery } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import { Button, Chip, ChipBar, EmptyState, PagedList, Screen } from '../../../ui/index.ts';
import { useOrigins, useSiteIndex } from '../../sites/index.ts';
import { REPORT_TOPICS, REPORTS_KEY } from '../queries.ts';
import { ReportRow } from '../report-row.tsx';
import { TYPES } from '../wording.ts';
import { DistanceFilter } from './distance-filter.tsx';

/** The server is told where to search only to about a kilometre. */
const ORIGIN_DECIMALS = 2;

const itemsOf = (page: { items: Report[] }): Report[] => page.items;

export function ReportsScreen(): ReactNode {
  const navigator = useNavigator();
  const params = useParams('Reports');
  const setParams = useSetParams('Reports');
  const { device, home } = useOrigins();
  const origin = device ?? home;
  const type = reportTypeSchema.safeParse(params.type).data;
  const siteId = idSchema.safeParse(params.siteId).data;
  const siteName = useSiteIndex().data?.find(siteId ?? '')?.name;
  const radiusKm = Number(params.radiusKm);
  const circle =
    origin && !siteId && radiusKm > 0
      ? { lat: roundTo(origin.lat, ORIGIN_DECIMALS), lng: roundTo(origin.lng, ORIGIN_DECIMALS), radiusKm }
      : undefined;
  const filter = { type, siteId, ...circle };
  const isFiltered = Boolean(type ?? siteId ?? circle);

  const reports = useInfiniteQuery({
    queryKey: [...REPORTS_KEY, 'search', filter],
    queryFn: ({ pageParam: cursor }) => dataOf(api.GET('/api/reports', { params: { query: { ...filter, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { live: REPORT_TOPICS, offline: !isFiltered },
  });

  const empty = isFiltered ? (
    <EmptyState icon={Megaphone} title="No reports match" message="Look further afield, or file the first one.">
      <Button
        label="Clear the filters"
        onPress={() => setParams({ type: undefined, radiusKm: undefined, siteId: undefined })}
      />
    </EmptyState>
  ) : (
    <EmptyState title="No reports yet" message="Tell other divers what you saw, how the water was, or what to avoid." />
  );

  return (
    <Screen
      title="Reports"
      scroll={false}
      floating={
        <Button
          label="Report"
          icon={Megaphone}
          variant="primary"
          {...navigator.link('ReportEditor', siteId ? { siteId } : {})}
        />
      }
    >
      <ChipBar>
        {siteId ? (
          <Chip label={siteName ?? 'One site'} selected onRemove={() => setParams({ siteId: undefined })} />
        ) : (
          <DistanceFilter radiusKm={circle?.radiusKm} onChange={(km) => setParams({ radiusKm: km?.toString() })} />
        )}
        {REPORT_TYPES.map((each) => (
          <Chip
            key={each}
            icon={TYPES[each].icon}
            label={TYPES[each].label}
            selected={each === type}
            onPress={() => setParams({ type: each === type ? undefined : each })}
          />
        ))}
      </ChipBar>
      <PagedList
        query={reports}
        itemsOf={itemsOf}
        keyOf={({ id }) => id}
        renderItem={(report) => (
          <ReportRow report={report} distanceKm={origin ? distanceKm(origin, report) : undefined} />
        )}
        empty={empty}
        contentContainerStyle={styles.clearOfButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ clearOfButton: { paddingBottom: 80 } });
