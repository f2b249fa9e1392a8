import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { Icon } from '../basics/icon.tsx';
import { ListRow } from '../layout/list-row.tsx';
import { makeStyles, useTheme } from '../theme/theme.tsx';
import { FieldNote } from './field.tsx';

export interface ToggleProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Pads the sides, for a row in a ListGroup. */
  inset?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  role: 'switch' | 'checkbox';
  leading?: ReactNode;
  trailing: ReactNode;
}

function ToggleRow({ label, hint, error, value, onChange, inset, ...row }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ListRow
        {...row}
        title={label}
        subtitle={hint}
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        onPress={() => onChange(!value)}
        style={!inset && styles.flush}
      />
      <FieldNote error={error} />
    </View>
  );
}

/** Only a picture of the state: the whole row is the control. */
function SwitchMark({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (Platform.OS !== 'web') {
    return (
      <View aria-hidden style={styles.inert}>
        <Switch value={on} trackColor={{ true: colors.teal, false: colors.outline }} thumbColor={colors.surface} />
      </View>
    );
  }
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** The box of a checkbox, for a row of your own that has the checkbox role. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.boxOn]}>
      {checked && <Icon icon={Check} size={18} color="onAccent" />}
    </View>
  );
}

export function SwitchRow(props: ToggleProps): ReactNode {
  return <ToggleRow {...props} role="switch" trailing={<SwitchMark on={props.value} />} />;
}

export function CheckboxRow(props: ToggleProps): ReactNode {
  return <ToggleRow {...props} role="checkbox" leading={<CheckMark checked={props.value} />} trailing={null} />;
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  flush: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, borderRadius: radius.control },
  inert: { pointerEvents: 'none' },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.teal },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  boxOn: { borderColor: colors.teal, backgroundColor: colors.teal },
}));
