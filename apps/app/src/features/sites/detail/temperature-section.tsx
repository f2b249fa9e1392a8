import { displayValue, unitOf } from '@scuba-social/core/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnits } from '../../../session/index.ts';
import { Card, Column, counted, formatWallClock, makeStyles, Row, Section, Text } from '../../../ui/index.ts';
import type { SiteDetail } from './site-detail.ts';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const BAR_PX = { least: 20, most: 72 };
/** A year that varies by less than this must not look as if it had seasons. */
const LEAST_RANGE_C = 8;

/** Every month has its place, so one with no dives shows as a gap and not as a temperature. */
export function TemperatureSection({ months }: { months: SiteDetail['monthlyTemperatures'] }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  if (months.length === 0) return null;
  const { symbol } = unitOf('temperature', units);
  const warmest = Math.max(...months.map(({ waterTempC }) => waterTempC));
  const range = Math.max(LEAST_RANGE_C, ...months.map(({ waterTempC }) => warmest - waterTempC));
  const diveCount = months.reduce((sum, month) => sum + month.diveCount, 0);

  function bar(month: number): ReactNode {
    const name = formatWallClock(`2000-${String(month).padStart(2, '0')}`, 'month');
    const tempC = months.find((known) => known.month === month)?.waterTempC;
    const shown = tempC === undefined ? undefined : Math.round(displayValue('temperature', tempC, units));
    const height =
      tempC === undefined ? undefined : BAR_PX.most - ((warmest - tempC) / range) * (BAR_PX.most - BAR_PX.least);
    return (
      <Column
        key={month}
        grow
        align="center"
        gap="xs"
        accessible
        role="img"
        aria-label={`${name}: ${shown === undefined ? 'no dives' : `${shown} ${symbol}`}`}
      >
        <Text variant="caption" tabular maxFontSizeMultiplier={1.2}>
          {shown}
        </Text>
        <View style={[styles.bar, height === undefined ? styles.gap : { height }]} />
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          {name.charAt(0).toUpperCase()}
        </Text>
      </Column>
    );
  }

  return (
    <Section title="Water temperature by month">
      <Card gap="sm">
        <Row gap="xs" align="flex-end">
          {MONTHS.map(bar)}
        </Row>
        <Text variant="caption" color="muted">{`Average in ${symbol}, from ${counted(diveCount, 'public dive')}`}</Text>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { alignSelf: 'stretch', borderRadius: space.xs, backgroundColor: colors.teal },
  gap: { height: space.xs, backgroundColor: colors.sunken },
}));
