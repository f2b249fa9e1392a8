export { BoatsScreen } from './boats/boats-screen.tsx';
export { ShopCalendarScreen } from './calendar/calendar-screen.tsx';
export { CloseDepartureScreen } from './closing/close-screen.tsx';
export { ManifestScreen } from './manifest/manifest-screen.tsx';
export { RollCallScreen } from './manifest/roll-call-screen.tsx';
export { WalkInScreen } from './walk-in-screen.tsx';
