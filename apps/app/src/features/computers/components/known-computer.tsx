import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Button, confirm, errorMessage, formatInstant, Menu, toast } from '../../../ui/index.ts';
import { titleOf } from '../download/simulated.ts';
import type { DownloadRequest } from '../download/use-download.ts';
import type { Computer } from '../inbox/inbox.ts';
import { useComputerInbox } from '../inbox/queries.ts';
import { ComputerPanel } from './computer-panel.tsx';

interface KnownComputerProps {
  computer: Computer;
  /** Whether downloading from it is the screen's main action. */
  isMain: boolean;
  onDownload(request: DownloadRequest): void;
  onForgotten(): void;
}

export function KnownComputer({ computer, isMain, onDownload, onForgotten }: KnownComputerProps): ReactNode {
  const inbox = useComputerInbox();
  const title = titleOf(computer);
  const device = { id: computer.deviceId, name: computer.advertisedName };

  async function forget(): Promise<void> {
    const message = 'Its dives in your log stay. Those that you have not imported leave the list.';
    if (!(await confirm({ title: `Forget the ${title}?`, message, confirmLabel: 'Forget', destructive: true }))) return;
    await inbox.forget(computer).then(onForgotten, (error) => toast(errorMessage(error), { tone: 'danger' }));
  }

  const menu = [
    {
      label: 'Download all again',
      description: 'Dives that are already in your log are skipped.',
      icon: RefreshCw,
      onPress: () => onDownload({ device, everything: true }),
    },
    { label: 'Forget this computer', icon: Trash, destructive: true, onPress: forget },
  ];
  return (
    <ComputerPanel
      title={title}
      subtitle={`No. ${computer.serial} · Last seen ${formatInstant(computer.connectedAt, 'dayMonth')}`}
      trailing={<Menu label={`More for ${title}`} items={menu} />}
    >
      <Button
        label="Download new dives"
        accessibilityLabel={`Download new dives from ${title}`}
        icon={Bluetooth}
        variant={isMain ? 'primary' : undefined}
        onPress={() => onDownload({ device })}
      />
    </ComputerPanel>
  );
}
