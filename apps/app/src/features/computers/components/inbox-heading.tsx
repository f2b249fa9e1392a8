import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Button, Column, confirm, counted, errorMessage, IconButton, Row, Text, toast } from '../../../ui/index.ts';
import { useComputerInbox } from '../inbox/queries.ts';
import { canImport, isDuplicate, type ReviewedDive } from '../inbox/review.ts';
import type { Selection } from '../inbox/use-selection.ts';

export function InboxHeading({ dives, selection }: { dives: ReviewedDive[]; selection: Selection }): ReactNode {
  const inbox = useComputerInbox();
  const newCount = dives.filter(canImport).length;

  async function clear(): Promise<void> {
    const question = {
      title: 'Clear the list?',
      message: 'These dives will not be imported. "Download all again" brings back those that the computer still has.',
      confirmLabel: 'Clear list',
      destructive: true,
    };
    if (!dives.every(isDuplicate) && !(await confirm(question))) return;
    await inbox.remove(dives.map(({ id }) => id)).catch((error) => toast(errorMessage(error), { tone: 'danger' }));
  }

  return (
    <Row gap="xs">
      <Column grow>
        <Text variant="heading" heading={2}>
          {newCount > 0 ? counted(newCount, 'new dive') : 'Nothing to import'}
        </Text>
      </Column>
      {newCount > 1 && (
        <Button
          compact
          variant="ghost"
          label={selection.areAllTicked ? 'Untick all' : 'Tick all'}
          onPress={selection.toggleAll}
        />
      )}
      <IconButton icon={Trash} label="Clear the list" color="muted" onPress={clear} />
    </Row>
  );
}
