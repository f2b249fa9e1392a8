import { AppError } from '@scuba-social/core/errors';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import FileCode from 'lucide-react-native/icons/file-code';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { mediaUrl, send } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { createExport } from '../../../platform/file-export/index.ts';
import { useMe } from '../../../session/index.ts';
import {
  Banner,
  Button,
  Card,
  counted,
  EmptyState,
  Figure,
  type Option,
  QueryView,
  RadioList,
  Row,
  Screen,
  Text,
  wallClockOf,
} from '../../../ui/index.ts';
import { useAllDives } from '../../logbook/index.ts';
import { ProgressCard } from '../progress-card.tsx';
import { useDevice } from '../use-device.ts';
import { useTask } from '../use-task.ts';
import { type ExportFormat, type ExportOutcome, exportLog } from './export-log.ts';

const FORMATS: Option<ExportFormat>[] = [
  {
    value: 'archive',
    label: 'Full archive',
    icon: Archive,
    description: 'Everything, with photos. For a backup, or to import here again.',
  },
  {
    value: 'uddf',
    label: 'UDDF',
    icon: FileCode,
    description: 'Dives and profiles, for Subsurface, MacDive and other logbooks.',
  },
  {
    value: 'csv',
    label: 'Spreadsheet',
    icon: FileSpreadsheet,
    description: 'A CSV file with one row for each dive, in metric units.',
  },
];
const ACTION =
  Platform.OS === 'web' ? { label: 'Download', icon: Download } : { label: 'Export and share', icon: Share };

async function downloadPhoto(ownerId: string, id: string): Promise<Uint8Array | undefined> {
  try {
    return new Uint8Array(await (await send(new Request(mediaUrl(ownerId, id)), ownerId)).arrayBuffer());
  } catch (error) {
    if (error instanceof AppError) return undefined;
    throw error;
  }
}

function OutcomeBanner({ outcome: { diveCount, fileNames, missing } }: { outcome: ExportOutcome }): ReactNode {
  const title = `${counted(diveCount, 'dive')} exported`;
  const lacking = [
    missing.profiles > 0 && counted(missing.profiles, 'profile'),
    missing.photos > 0 && counted(missing.photos, 'photo'),
  ].filter(Boolean);
  if (lacking.length === 0) return <Banner tone="success" title={title} message={fileNames.join(', ')} />;
  const message = `The file lacks ${lacking.join(' and ')} that this device could not fetch. Export again when you have a signal.`;
  return <Banner tone="warning" title={title} message={message} />;
}

export function ExportScreen(): ReactNode {
  const { id, divesBeforeLog } = useMe();
  const device = useDevice();
  const navigator = useNavigator();
  const task = useTask();
  const query = useAllDives();
  const [format, setFormat] = useState<ExportFormat>('archive');
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const dives = query.data?.filter(({ binned }) => !binned) ?? [];

  function start(): void {
    setOutcome(null);
    const fileName = `dive-log-${wallClockOf(device.account.now()).slice(0, 10)}`;
    const request = { format, fileName, divesBeforeLog, createFile: createExport };
    void task.run('Exporting your log', async (watch) => {
      setOutcome(
        await exportLog({ ...request, downloadPhoto: (photoId) => downloadPhoto(id, photoId) }, device, watch),
      );
    });
  }

  if (dives.length === 0) {
    return (
      <Screen title="Export">
        <QueryView query={query}>
          {() => (
            <EmptyState title="Nothing to export yet" message="Whatever you log here, you can always take with you.">
              <Button label="Import a logbook" {...navigator.link('Import')} />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }
  const hero = (
    <Row gap="xxl" wrap>
      <Figure size="large" value={dives.length} label="Dives" />
      <Figure size="large" value={dives.filter(({ profile }) => profile).length} label="Profiles" />
      <Figure size="large" value={dives.reduce((total, { photos }) => total + photos.length, 0)} label="Photos" />
    </Row>
  );
  return (
    <Screen
      title="Export"
      hero={hero}
      footer={!task.progress && <Button {...ACTION} variant="primary" onPress={start} />}
    >
      {task.failure && <Banner tone="danger" title="The export failed" message={task.failure} />}
      {outcome && <OutcomeBanner outcome={outcome} />}
      {task.progress ? (
        <ProgressCard progress={task.progress} onCancel={task.cancel} />
      ) : (
        <Card padding="none">
          <RadioList label="Format" options={FORMATS} value={format} onChange={setFormat} />
        </Card>
      )}
      <Text variant="small" color="muted">
        Drafts are included, and the bin is not. The file holds your notes and positions, so mind whom you give it to.
      </Text>
    </Screen>
  );
}
