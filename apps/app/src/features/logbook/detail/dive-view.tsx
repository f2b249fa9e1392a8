import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { IconButton, Menu, QueryView, Screen } from '../../../ui/index.ts';
import { DiveSite } from '../../sites/index.ts';
import { MissingDive } from '../missing-dive.tsx';
import { useDiveNumber, useLogEntry } from '../queries.ts';
import type { LogEntry } from '../store/dive-queries.ts';
import { useLogActions } from '../use-log-actions.ts';
import { siteLabel, startLabel } from '../wording.ts';
import { DiveFacts, DiveLabels } from './dive-facts.tsx';
import { DiveHero } from './dive-hero.tsx';
import { DiveNotices } from './dive-notices.tsx';
import { DiveStamp } from './dive-stamp.tsx';
import { DiveStory } from './dive-story.tsx';
import { ShareMenu } from './share-menu.tsx';

interface DiveViewProps {
  id: string;
  /** Called once the diver has deleted it. */
  onGone: () => void;
}

function DivePage({ entry, onGone }: { entry: LogEntry } & Pick<DiveViewProps, 'onGone'>): ReactNode {
  const { dive } = entry;
  const navigator = useNavigator();
  const actions = useLogActions();
  const me = useMe();
  const number = useDiveNumber(entry);

  const toggleFavourite = (): void =>
    void actions.change(dive.id, (current) => ({ ...current, favourite: !current.favourite }));
  const bin = async (): Promise<void> => {
    if (await actions.bin(dive.id)) onGone();
  };

  return (
    <Screen
      title={siteLabel(dive)}
      subtitle={number === null ? startLabel(dive) : `#${number} · ${startLabel(dive)}`}
      hero={<DiveHero dive={dive} />}
      actions={
        !dive.binned && (
          <>
            <IconButton
              icon={Star}
              label="Favourite"
              color={dive.favourite ? 'warning' : 'text'}
              selected={dive.favourite}
              onPress={toggleFavourite}
            />
            {!dive.draft && <ShareMenu diveId={dive.id} />}
            <IconButton icon={Pencil} label="Edit dive" {...navigator.link('EditDive', { id: dive.id })} />
            <Menu
              label="Dive actions"
              items={[{ label: 'Delete dive', icon: Trash, destructive: true, onPress: () => void bin() }]}
            />
          </>
        )
      }
    >
      <DiveNotices entry={entry} />
      <DiveLabels entry={entry} />
      {dive.stamp && <DiveStamp stamp={dive.stamp} />}
      <DiveFacts dive={dive} />
      <DiveSite dive={dive} />
      <DiveStory dive={dive} ownerId={me.id} />
    </Screen>
  );
}

/** One of the diver's own dives, as a screen or as the pane beside the log. */
export function DiveView({ id, onGone }: DiveViewProps): ReactNode {
  const query = useLogEntry(id);
  if (query.data) return <DivePage entry={query.data} onGone={onGone} />;
  return (
    <Screen title="Dive">
      <QueryView query={query}>{() => <MissingDive />}</QueryView>
    </Screen>
  );
}
