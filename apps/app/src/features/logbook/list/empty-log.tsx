import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useSyncFailure } from '../../../account/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useOnline } from '../../../platform/network/index.ts';
import { useSession } from '../../../session/index.ts';
import { Button, EmptyState, SkeletonRows } from '../../../ui/index.ts';
import { useLogbook } from '../queries.ts';

export function EmptyLog({ hasSynced }: { hasSynced: boolean }): ReactNode {
  const { link } = useNavigator();
  const online = useOnline();
  const expired = useSession((session) => session.expired);
  const failure = useSyncFailure(useLogbook().sync);
  // On a new device the diver's dives may be on their way.
  if (!hasSynced && online && !expired && !failure) return <SkeletonRows />;
  return (
    <EmptyState
      title="Your logbook starts here"
      message="Every dive is saved on this device first, so you can log with no signal."
    >
      <Button label="Log your first dive" variant="primary" icon={Plus} {...link('NewDive')} />
      <Button label="Import from computer" icon={Watch} {...link('Computer')} />
      <Button label="Import a logbook" icon={FileDown} {...link('Import')} />
    </EmptyState>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState icon={SearchX} title="No dives match" message="Try another word, or fewer filters.">
      <Button label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
