export { DiveScreen } from './detail/dive-screen.tsx';
export { EditDiveScreen, NewDiveScreen } from './editor/editor-screens.tsx';
export { BinScreen } from './list/bin-screen.tsx';
export { LogScreen } from './list/log-screen.tsx';
export { TripsScreen } from './list/trips-screen.tsx';
export { StatisticsScreen } from './statistics/statistics-screen.tsx';
