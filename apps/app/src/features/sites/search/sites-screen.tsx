import { LIMITS } from '@scuba-social/core/common';
import { type Bounds, isWithin, type SiteMatch } from '@scuba-social/core/sites';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  Column,
  counted,
  EmptyState,
  IconButton,
  makeStyles,
  QueryView,
  Row,
  Screen,
  SearchField,
  Text,
  useIsWide,
} from '../../../ui/index.ts';
import { FilterBar } from './filter-bar.tsx';
import { ResultsList } from './results-list.tsx';
import { ResultsMap } from './results-map.tsx';
import { NO_FILTERS, type SearchParams } from './search-params.ts';
import { type SiteSearch, useSiteSearch } from './use-site-search.ts';

/** With nothing to narrow it, the map opens on this many of the nearest sites. */
const NEAREST_IN_VIEW = 8;
const NO_MATCHES: SiteMatch[] = [];

interface NoticesProps {
  search: SiteSearch;
  params: SearchParams;
  onChange: (params: SearchParams) => void;
}

function Notices({ search: { results, lacksSightings }, params, onChange }: NoticesProps): ReactNode {
  const leftOut = params.unknown === 'yes' ? 0 : (results.data?.unknownCount ?? 0);
  return (
    <>
      {leftOut > 0 && (
        <Banner
          message={`${counted(leftOut, 'site')} left out, with unknown depth or difficulty.`}
          action={{ label: 'Include', onPress: () => onChange({ unknown: 'yes' }) }}
        />
      )}
      {lacksSightings && (
        <Banner tone="warning" message="Sightings can't be loaded, so only sites known for this species are shown." />
      )}
    </>
  );
}

export function SitesScreen(): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const navigator = useNavigator();
  const params = useParams('Sites');
  const setParams = useSetParams('Sites');
  const typed = params.q ?? '';
  const q = useDeferredValue(typed);
  const search = useSiteSearch({ ...params, q });
  const { results, origin, favourites } = search;
  const matches = results.data?.matches ?? NO_MATCHES;
  const [mapState, setMapState] = useState<'shared' | 'full' | 'failed'>('shared');

  // The part of the map that the user has moved to. It narrows the list until the search changes.
  const searchKey = JSON.stringify({ ...params, q });
  const [moved, setMoved] = useState<{ searchKey: string; area: Bounds }>();
  const area = moved?.searchKey === searchKey ? moved.area : undefined;
  const [selectedId, setSelectedId] = useState<string>();
  const listed = useMemo(() => {
    const inView = area ? matches.filter(({ site }) => isWithin(area, site)) : [...matches];
    return inView.sort((a, b) => Number(b.site.id === selectedId) - Number(a.site.id === selectedId));
  }, [matches, area, selectedId]);

  const showsNearest = origin !== null && q === '' && !params.radiusKm && !params.only;
  const focus = useMemo(
    () => matches.slice(0, showsNearest ? NEAREST_IN_VIEW : undefined).map(({ site }) => site),
    [matches, showsNearest],
  );

  function startAgain(): void {
    setMoved(undefined);
    setParams({ ...NO_FILTERS, q: undefined });
  }

  const isFull = mapState === 'full' && !wide;
  const map = mapState !== 'failed' && results.data && (
    <ResultsMap
      matches={matches}
      focus={focus}
      favourites={favourites}
      selectedId={selectedId}
      onSelect={setSelectedId}
      showsCard={isFull}
      onAreaChange={(shown) => setMoved({ searchKey, area: shown })}
      onFail={() => setMapState('failed')}
      style={wide || isFull ? styles.fill : styles.sharedMap}
    >
      {!wide && (
        <View style={styles.expand}>
          <IconButton
            icon={isFull ? Minimize2 : Maximize2}
            label={isFull ? 'Show the list' : 'Enlarge the map'}
            onPress={() => setMapState(isFull ? 'shared' : 'full')}
          />
        </View>
      )}
    </ResultsMap>
  );

  const header = (
    <Column gap="sm" style={styles.listHeader}>
      {mapState === 'failed' && (
        <Banner
          tone="warning"
          message="The map couldn't be shown."
          action={{ label: 'Retry', onPress: () => setMapState('shared') }}
        />
      )}
      <Notices search={search} params={params} onChange={setParams} />
      <Row justify="space-between">
        <Text variant="overline" color="muted" role="status">
          {`${counted(listed.length, 'site')}${area ? ' on the map' : ''}`}
        </Text>
        {area && <Button label="List all" variant="ghost" compact onPress={() => setMoved(undefined)} />}
      </Row>
    </Column>
  );

  const empty = (
    <EmptyState
      icon={SearchX}
      title="No sites found"
      message={
        params.only
          ? 'Your favourites and the sites that you add appear here.'
          : 'Search more widely, or add the site yourself.'
      }
    >
      <Button label="Clear the search" onPress={startAgain} />
      <Button label="Add a site" variant="ghost" {...navigator.link('SiteEditor', {})} />
    </EmptyState>
  );

  return (
    <Row grow align="stretch">
      <View style={wide && mapState !== 'failed' ? styles.sidePane : styles.fill}>
        <Screen
          title="Sites"
          scroll={false}
          actions={
            <>
              <Button label="Reports" icon={Megaphone} variant="ghost" compact {...navigator.link('Reports', {})} />
              <IconButton icon={MapPinPlus} label="Add a site" {...navigator.link('SiteEditor', {})} />
            </>
          }
        >
          <View style={styles.search}>
            <SearchField
              label="Search sites or regions"
              value={typed}
              onChange={(text) => setParams({ q: text || undefined })}
              maxLength={LIMITS.nameLength}
            />
          </View>
          <FilterBar params={params} search={search} onChange={setParams} />
          {!wide && map}
          {!isFull && (
            <QueryView query={results}>
              {() => (
                <ResultsList
                  key={`${searchKey} ${selectedId}`}
                  selectedId={selectedId}
                  matches={listed}
                  favourites={favourites}
                  header={header}
                  empty={empty}
                />
              )}
            </QueryView>
          )}
        </Screen>
      </View>
      {wide && map}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  fill: { flex: 1 },
  sidePane: { width: 490, maxWidth: '55%', borderRightWidth: 1, borderColor: colors.line },
  search: { paddingHorizontal: space.lg },
  sharedMap: { height: '36%' },
  listHeader: { paddingHorizontal: space.lg, paddingTop: space.md },
  expand: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
