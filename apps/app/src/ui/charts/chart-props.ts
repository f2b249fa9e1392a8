export interface ChartPoint {
  label: string;
  value: number;
}

export interface ChartProps {
  /** Says what the chart shows. A screen reader hears it, followed by the values. */
  label: string;
  data: readonly ChartPoint[];
  height?: number;
  formatValue?: (value: number) => string;
}

export interface PlotProps extends Required<Omit<ChartProps, 'label'>> {
  kind: 'bar' | 'line';
  width: number;
}
