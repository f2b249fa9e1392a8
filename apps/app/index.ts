// First, because other modules need what it installs as they load.
import './src/platform/start-up/start-up';
import { registerRootComponent } from 'expo';
import { App } from './src/shell/app.tsx';
import { reportUncaughtErrors } from './src/telemetry/index.ts';

reportUncaughtErrors();
registerRootComponent(App);
