import type { DeviceModule } from '../account/index.ts';
import { computersModule } from '../features/computers/index.ts';
import { manifestsModule } from '../features/dock/index.ts';
import { logbookModule } from '../features/logbook/index.ts';
import { messagesModule } from '../features/messages/index.ts';

// biome-ignore format: one line for each feature that keeps tables on the device
export const deviceModules: DeviceModule[] = [
  logbookModule,
  computersModule,
  manifestsModule,
  messagesModule,
];
