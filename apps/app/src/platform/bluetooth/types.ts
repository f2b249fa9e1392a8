import type { GattConnection } from '@scuba-social/dive-io/computers';
import type { BluetoothProblem } from './bluetooth-error.ts';

export interface FoundDevice {
  /** The platform's own name for it, which means nothing on another phone. */
  id: string;
  name: string;
}

/** `search` and `connect` ask for permission first, and reject with a `BluetoothError` when the radio cannot be used. */
export interface Bluetooth {
  isSupported(): boolean;
  /** Whether the system lists the devices and lets the user pick, so that a search finds one at most. */
  hasChooser: boolean;
  /** Resolves when the search is over. Call it straight from a press: a browser opens its chooser only then. */
  search(onFound: (device: FoundDevice) => void, signal: AbortSignal): Promise<void>;
  connect(device: FoundDevice, options: { needsBond: boolean; signal: AbortSignal }): Promise<GattConnection>;
  /** Opens the settings in which the problem is solved, where an app may. */
  openSettings?(problem: BluetoothProblem): Promise<void>;
}
