import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, Button, Column, counted, ListGroup, ListRow, Screen, Text } from '../../../ui/index.ts';
import { SiteOffersNotice } from '../../sites/index.ts';
import type { ImportOutcome } from './save-import.ts';
import { useUndoImport } from './use-undo-import.ts';

/** `onStartAgain` also follows an undo. */
export function DoneStep({ outcome, onStartAgain }: { outcome: ImportOutcome; onStartAgain: () => void }): ReactNode {
  const { importId, addedCount, draftCount, mergedCount, lostPhotoCount } = outcome;
  const navigator = useNavigator();
  const undo = useUndoImport();

  async function undoAll(): Promise<void> {
    if (await undo({ id: importId, addedCount: addedCount + draftCount, mergedCount })) onStartAgain();
  }

  const counts = [
    addedCount > 0 && `${counted(addedCount, 'dive')} added`,
    mergedCount > 0 && `${counted(mergedCount, 'dive')} merged`,
  ];
  const hero = (
    <Column gap="xs">
      <Text variant="display" heading={2}>
        {counts.filter(Boolean).join(',\n') || `${counted(draftCount, 'draft')} added`}
      </Text>
      <Text color="muted">Saved on this device, and synced whenever you have a signal. New dives are private.</Text>
    </Column>
  );
  return (
    <Screen
      title="Import"
      hero={hero}
      footer={<Button label="Open my log" variant="primary" {...navigator.link('Log', {})} />}
    >
      {lostPhotoCount > 0 && (
        <Banner tone="warning" message={`${counted(lostPhotoCount, 'photo')} could not be read from the archive.`} />
      )}
      <SiteOffersNotice />
      <ListGroup>
        {draftCount > 0 && (
          <ListRow
            icon={TriangleAlert}
            title={`Review ${counted(draftCount, 'draft')}`}
            subtitle="Drafts count once they are checked"
            {...navigator.link('Drafts')}
          />
        )}
        <ListRow
          icon={ListChecks}
          title="Organise dives"
          subtitle="Fix a wrong clock, or set the site, trip and tags of many"
          {...navigator.link('Organise')}
        />
        <ListRow icon={FolderOpen} title="Import more" onPress={onStartAgain} />
        <ListRow icon={Undo2} title="Undo this import" destructive onPress={undoAll} />
      </ListGroup>
    </Screen>
  );
}
