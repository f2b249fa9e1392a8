import { type DownloadProgress, findAdvertisedModel } from '@scuba-social/dive-io/computers';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { FoundDevice } from '../../../platform/bluetooth/index.ts';
import { Button, ProgressBar, Text, water } from '../../../ui/index.ts';
import { SIMULATED_DEVICE, titleOf } from '../download/simulated.ts';
import { ComputerPanel } from './computer-panel.tsx';

interface RunningDownloadProps {
  device: FoundDevice;
  progress: DownloadProgress | undefined;
  onCancel(): void;
}

function describe(progress: DownloadProgress | undefined): string {
  if (!progress) return 'Connecting…';
  const { done, total } = progress;
  return total ? `Downloading dive ${Math.min(done + 1, total)} of ${total}` : `Downloading dive ${done + 1}`;
}

export function RunningDownload({ device, progress, onCancel }: RunningDownloadProps): ReactNode {
  const known = findAdvertisedModel(device.name);
  const hint = !progress && device.id !== SIMULATED_DEVICE.id && known?.family.bluetoothHint;
  return (
    <ComputerPanel
      title={titleOf({ model: known?.model ?? device.name, deviceId: device.id })}
      subtitle={describe(progress)}
      trailing={<ActivityIndicator aria-hidden color={water[0]} />}
    >
      {hint ? <Text variant="small">{hint}</Text> : null}
      {progress?.total ? <ProgressBar label="Dives downloaded" value={progress.done / progress.total} /> : null}
      <Button label="Cancel" onPress={onCancel} />
    </ComputerPanel>
  );
}
