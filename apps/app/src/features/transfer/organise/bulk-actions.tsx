import type { Dive } from '@scuba-social/core/logbook';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { Icon, type IconGlyph, makeStyles, Row, TARGET_SIZE, Text, Touchable } from '../../../ui/index.ts';
import type { BulkSheetProps } from './bulk-sheet.tsx';
import { SiteSheet, TagsSheet, TripSheet, VisibilitySheet } from './field-sheets.tsx';
import { ShiftSheet } from './shift-sheet.tsx';

interface Action {
  label: string;
  icon: IconGlyph;
  Form: (props: BulkSheetProps) => ReactNode;
}

const ACTIONS: Action[] = [
  { label: 'Time', icon: Clock, Form: ShiftSheet },
  { label: 'Site', icon: MapPin, Form: SiteSheet },
  { label: 'Trip', icon: Luggage, Form: TripSheet },
  { label: 'Tags', icon: Tag, Form: TagsSheet },
  { label: 'Visibility', icon: Eye, Form: VisibilitySheet },
];

function Tool({
  label,
  icon,
  ...touch
}: {
  label: string;
  icon: IconGlyph;
  disabled?: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable {...touch} style={useStyles().tool}>
      <Icon icon={icon} size={22} color="teal" />
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

/** `dives` are the selected ones, newest first. */
export function BulkActions({ dives, onMerge }: { dives: Dive[]; onMerge: (pair: [Dive, Dive]) => void }): ReactNode {
  const [open, setOpen] = useState<Action | null>(null);
  const [later, earlier] = dives;
  return (
    <Row wrap role="toolbar" aria-label="Change the selected dives">
      {ACTIONS.map((action) => (
        <Tool key={action.label} label={action.label} icon={action.icon} onPress={() => setOpen(action)} />
      ))}
      <Tool
        label="Merge"
        icon={Merge}
        disabled={dives.length !== 2}
        onPress={() => earlier && later && onMerge([earlier, later])}
      />
      {open && <open.Form dives={dives} onClose={() => setOpen(null)} />}
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  tool: {
    flexGrow: 1,
    minWidth: TARGET_SIZE,
    alignItems: 'center',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.control,
  },
}));
