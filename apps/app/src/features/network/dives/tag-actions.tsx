import { DIVE_TAGS_TOPIC } from '@scuba-social/core/shared-dives';
import BookPlus from 'lucide-react-native/icons/book-plus';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, confirm, Row } from '../../../ui/index.ts';
import { useChange } from '../use-change.ts';

interface TagActionsProps {
  diveId: string;
  mayCopy: boolean;
  copyId: string | null;
}

/** What a buddy can do about a dive on which they are tagged. */
export function TagActions({ diveId, mayCopy, copyId }: TagActionsProps): ReactNode {
  const navigator = useNavigator();
  const [copying, removing] = [useChange(DIVE_TAGS_TOPIC), useChange(DIVE_TAGS_TOPIC)];
  const request = { params: { path: { id: diveId } } };
  const copy = (): void => copying.run(() => api.POST('/api/dives/{id}/copy', request), 'Added to your log');

  async function remove(): Promise<void> {
    const question = {
      title: 'Remove your tag?',
      message: 'You cannot be tagged on this dive again.',
      confirmLabel: 'Remove tag',
    };
    if (await confirm({ ...question, destructive: true }))
      removing.run(() => api.DELETE('/api/dives/{id}/tag', request), 'Tag removed');
  }

  return (
    <Row gap="sm" wrap>
      {copyId && <Button compact label="Open my copy" {...navigator.link('Dive', { id: copyId })} />}
      {!copyId && mayCopy && (
        <Button compact icon={BookPlus} label="Copy to my log" loading={copying.busy} onPress={copy} />
      )}
      <Button compact variant="ghost" label="Remove tag" loading={removing.busy} onPress={remove} />
    </Row>
  );
}
