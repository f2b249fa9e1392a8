import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../basics/text.tsx';
import { useAnnouncement } from '../states/use-announcement.ts';
import { makeStyles } from '../theme/theme.tsx';
import { space } from '../theme/tokens.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a Row's width equally with its siblings. */
  grow?: boolean;
}

/** A field's error, or else its hint. */
export function FieldNote({ id, hint, error }: Pick<FieldProps, 'hint' | 'error'> & { id?: string }): ReactNode {
  useAnnouncement(error);
  if (error) {
    return (
      <Text id={id} role="alert" variant="small" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="caption" color="muted">
      {hint}
    </Text>
  ) : null;
}

/** A label above a control, and its hint or error below. The control carries its own accessible name. */
export function Field(props: FieldProps & { noteId?: string; children: ReactNode }): ReactNode {
  const { label, hint, error, grow, noteId, children } = props;
  return (
    <View style={[{ gap: space.xs + 2 }, grow && { flex: 1, alignSelf: 'flex-start' }]}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldNote id={noteId} hint={hint} error={error} />
    </View>
  );
}

/** The box around an input. */
export function useBoxStyle({ error, focused }: { error?: string; focused?: boolean }): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, error ? styles.invalid : null, focused && (error ? styles.invalidFocused : styles.focused)];
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.teal, boxShadow: `0 0 0 2px ${colors.teal}` },
  invalid: { borderColor: colors.danger },
  invalidFocused: { boxShadow: `0 0 0 2px ${colors.danger}` },
}));
