import { computeStatistics, type Dive, type LogStatistics } from '@scuba-social/core/logbook';
import { displayValue, unitOf } from '@scuba-social/core/units';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useMemo } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import {
  BarChart,
  Button,
  EmptyState,
  formatWallClock,
  type IconGlyph,
  LineChart,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  Text,
} from '../../../ui/index.ts';
import { DiveMapSection } from '../../sites/index.ts';
import { LogTotals } from '../list/log-totals.tsx';
import { useAllDives } from '../queries.ts';
import { durationReading, type Reading, readingLabel, readingOf, siteLabel } from '../wording.ts';
import { LifeList } from './life-list.tsx';
import { MonthlyDives } from './monthly-dives.tsx';

const SAC_DIVES_SHOWN = 30;

function Records({ deepest, longest, siteCount }: LogStatistics): ReactNode {
  const navigator = useNavigator();
  const units = useUnits();
  const record = (title: string, icon: IconGlyph, dive: Dive, reading: Reading): ReactNode => (
    <ListRow
      icon={icon}
      title={title}
      subtitle={`${siteLabel(dive)} · ${formatWallClock(dive.startAt)}`}
      value={readingLabel(reading)}
      {...navigator.link('Dive', { id: dive.id })}
    />
  );
  return (
    <ListGroup>
      {deepest && record('Deepest dive', ArrowDownToLine, deepest, readingOf('depth', deepest.maxDepthM, units))}
      {longest && record('Longest dive', Timer, longest, durationReading(longest.durationS))}
      <ListRow icon={MapPin} title="Sites dived" value={siteCount.toLocaleString()} />
    </ListGroup>
  );
}

function Charts({ statistics }: { statistics: LogStatistics }): ReactNode {
  const units = useUnits();
  const depthTitle = `Max depth (${unitOf('depth', units).symbol})`;
  const sacTitle = `SAC (${unitOf('sac', units).symbol})`;
  const sac = statistics.sacTrend.slice(-SAC_DIVES_SHOWN).map(({ startAt, litresPerMin }) => ({
    label: formatWallClock(startAt, 'dayMonth'),
    value: displayValue('sac', litresPerMin, units),
  }));
  return (
    <>
      <Records {...statistics} />
      <DiveMapSection />
      <MonthlyDives years={statistics.divesPerMonth} />
      <Section title={depthTitle}>
        <BarChart
          label={`Dives by ${depthTitle}`}
          data={statistics.depthHistogram.map(({ from, to, diveCount }) => ({
            label: `${from}–${to}`,
            value: diveCount,
          }))}
        />
      </Section>
      <Section title={sacTitle}>
        {sac.length > 1 ? (
          <LineChart label={`${sacTitle} on your latest dives`} data={sac} />
        ) : (
          <Text color="muted">
            Log tank size, pressures and average depth on two dives to see how your gas use changes.
          </Text>
        )}
      </Section>
      <LifeList entries={statistics.lifeList} />
    </>
  );
}

export function StatisticsScreen(): ReactNode {
  const navigator = useNavigator();
  const units = useUnits();
  const query = useAllDives();
  const statistics = useMemo(() => computeStatistics(query.data ?? [], units), [query.data, units]);
  const hasDives = statistics.diveCount > 0;
  return (
    <Screen
      title="Statistics"
      hero={hasDives && <LogTotals {...statistics} deepestM={statistics.deepest?.maxDepthM ?? null} />}
    >
      <QueryView query={query}>
        {() =>
          hasDives ? (
            <Charts statistics={statistics} />
          ) : (
            <EmptyState
              title="Nothing to count yet"
              message="Your totals, depths and species appear with your first dive."
            >
              <Button label="Log your first dive" variant="primary" {...navigator.link('NewDive')} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
