import { lazy, type ReactNode, Suspense, useState } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../states/skeleton.tsx';
import type { ChartProps, PlotProps } from './chart-props.ts';

const Plot = lazy(() => import('./plot.tsx'));

const MAX_SPOKEN_POINTS = 24;

function Chart(props: ChartProps & Pick<PlotProps, 'kind'>): ReactNode {
  const { kind, label, data, height = 200, formatValue = (value) => value.toLocaleString() } = props;
  const [width, setWidth] = useState(0);
  const spoken = data.slice(-MAX_SPOKEN_POINTS).map((point) => `${point.label}: ${formatValue(point.value)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${spoken.join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && data.length > 0 && (
        <Suspense fallback={<Skeleton height={height} />}>
          <Plot kind={kind} data={data} width={width} height={height} formatValue={formatValue} />
        </Suspense>
      )}
    </View>
  );
}

/** Fills its parent's width. The axis starts at 0. */
export function BarChart(props: ChartProps): ReactNode {
  return <Chart {...props} kind="bar" />;
}

/** Fills its parent's width. The axis starts at 0, and the points are evenly spaced. */
export function LineChart(props: ChartProps): ReactNode {
  return <Chart {...props} kind="line" />;
}
