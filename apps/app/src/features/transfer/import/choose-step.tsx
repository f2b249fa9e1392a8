import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { Banner, Button, Column, ListGroup, ListRow, Row, Screen, Section, Text } from '../../../ui/index.ts';
import { PastImportList } from './past-import-list.tsx';

const SOURCES = [
  {
    icon: NotebookText,
    title: 'Logbook apps',
    subtitle: 'Subsurface, MacDive, Diving Log, DiverLog+ and any UDDF file',
  },
  { icon: Watch, title: 'Dive computer apps', subtitle: 'Garmin, Suunto, Shearwater and Oceanic+' },
  {
    icon: FileSpreadsheet,
    title: 'Spreadsheets',
    subtitle: 'Your own sheet saved as CSV, or one from MySSI or Diviac',
  },
  { icon: Archive, title: 'Archives', subtitle: 'A zip of any of these, or a full archive from this app' },
];

export function ChooseStep({ failure, onChoose }: { failure: string | null; onChoose: () => void }): ReactNode {
  const hero = (
    <>
      <Column gap="xs">
        <Text variant="display" heading={2}>
          Bring your logbook with you
        </Text>
        <Text color="muted">You see what we found before anything is saved, and you can undo it afterwards.</Text>
      </Column>
      <Row>
        <Button label="Choose files" variant="primary" icon={FolderOpen} onPress={onChoose} />
      </Row>
    </>
  );
  return (
    <Screen title="Import" hero={hero}>
      {failure && <Banner tone="danger" message={failure} />}
      <PastImportList />
      <Section title="What you can import">
        <ListGroup>
          {SOURCES.map((source) => (
            <ListRow key={source.title} {...source} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
