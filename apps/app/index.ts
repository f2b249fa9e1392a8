// First, because other modules need what it installs as they load.
import './src/platform/start-up/start-up';
import { registerRootComponent } from 'expo';
import { App } from './src/shell/app.tsx';
import { startTelemetry } from './src/telemetry/index.ts';

startTelemetry();
registerRootComponent(App);
