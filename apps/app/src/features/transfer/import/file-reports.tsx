import { FORMAT_NAMES } from '@scuba-social/dive-io/formats';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { Button, Card, Column, counted, Icon, Row, Section, Text } from '../../../ui/index.ts';
import { type FileResult, hasSheet, type SheetResult } from './read-files.ts';
import { ShortList } from './short-list.tsx';

const MAX_NOTICES = 25;

function noticesOf(result: FileResult): string[] {
  if (result.status === 'failed') return [result.cause];
  if (result.status === 'question') return [];
  const unreadable = result.status === 'read' ? result.unreadable : [];
  const notices = [...result.warnings, ...unreadable.map(({ entry, cause }) => `${entry} was left out. ${cause}`)];
  return notices.length > MAX_NOTICES
    ? [...notices.slice(0, MAX_NOTICES), `And ${notices.length - MAX_NOTICES} more.`]
    : notices;
}

function FileReport({ result, onMap }: { result: FileResult; onMap: (sheet: SheetResult) => void }): ReactNode {
  const notices = noticesOf(result);
  const failed = result.status === 'failed';
  const [icon, color] =
    notices.length > 0 ? ([FileExclamationPoint, 'warning'] as const) : ([FileCheck, 'teal'] as const);
  return (
    <Row gap="md" padding="lg" align="flex-start">
      <Icon icon={failed ? FileX : icon} size={22} color={failed ? 'danger' : color} />
      <Column grow gap="xs">
        <Text>{result.name}</Text>
        {'dives' in result && (
          <Text variant="small" color="muted">
            {`${result.status === 'read' ? FORMAT_NAMES[result.format] : 'Full archive'} · ${counted(result.dives.length, 'dive')}`}
          </Text>
        )}
        {notices.length > 0 && (
          <Text variant="small" color={failed ? 'danger' : 'warning'}>
            {notices.join('\n')}
          </Text>
        )}
      </Column>
      {hasSheet(result) && (
        <Button
          label="Columns"
          accessibilityLabel={`Columns of ${result.name}`}
          compact
          onPress={() => onMap(result)}
        />
      )}
    </Row>
  );
}

/** What became of each file, those with trouble first, and what they hold that a dive here has no place for. */
export function FileReports({
  results,
  onMap,
}: {
  results: FileResult[];
  onMap: (sheet: SheetResult) => void;
}): ReactNode {
  const trouble = (result: FileResult): number =>
    result.status === 'failed' ? 2 : Math.sign(noticesOf(result).length);
  const notKept = [...new Set(results.flatMap((result) => (result.status === 'read' ? result.notKept : [])))];
  return (
    <>
      <Section title={results.length > 1 ? counted(results.length, 'file') : 'File'}>
        <ShortList
          items={[...results].sort((a, b) => trouble(b) - trouble(a))}
          renderItem={(result, index) => <FileReport key={index} result={result} onMap={onMap} />}
        />
      </Section>
      {notKept.length > 0 && (
        <Section title="What we do not keep">
          <Card gap="sm">
            <Text variant="small">{notKept.join('  ·  ')}</Text>
            <Text variant="small" color="muted">
              A dive here has no place for these. Hold on to your original files if you need them.
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}
