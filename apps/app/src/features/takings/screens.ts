export { DashboardScreen } from './dashboard/dashboard-screen.tsx';
export { DayCloseScreen } from './day-close/day-close-screen.tsx';
export { PayoutsScreen } from './payouts/payouts-screen.tsx';
