export { FlagScreen } from './flag-screen.tsx';
export { ModerationScreen } from './queues/moderation-screen.tsx';
export { StandingScreen } from './standing-screen.tsx';
