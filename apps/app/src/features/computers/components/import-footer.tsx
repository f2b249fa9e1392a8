import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../../../account/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, Button, counted, errorMessage, toast } from '../../../ui/index.ts';
import { importAsDrafts, type ReviewedDive } from '../inbox/review.ts';

export function ImportFooter({ ticked, onImported }: { ticked: ReviewedDive[]; onImported(): void }): ReactNode {
  const account = useAccount();
  const navigator = useNavigator();
  const importing = useMutation({
    networkMode: 'always',
    mutationFn: () => importAsDrafts(account, ticked),
    onSuccess({ added, skipped }) {
      toast(`${counted(added, 'draft')} added${skipped > 0 ? `, ${counted(skipped, 'duplicate')} skipped` : ''}`);
      onImported();
      if (added > 0) navigator.navigate('Drafts');
    },
  });
  return (
    <>
      {importing.isError && (
        <Banner tone="danger" title="Nothing was imported" message={errorMessage(importing.error)} />
      )}
      <Button
        variant="primary"
        label={ticked.length > 0 ? `Import ${counted(ticked.length, 'dive')}` : 'Tick the dives to import'}
        disabled={ticked.length === 0}
        loading={importing.isPending}
        onPress={() => importing.mutate()}
      />
    </>
  );
}
