export { DayList } from './calendar/day-list.tsx';
export { manifestsModule } from './store/module.ts';
