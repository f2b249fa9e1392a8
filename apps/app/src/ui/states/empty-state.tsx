import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { Column } from '../layout/stack.tsx';
import { Seascape } from '../pictures/seascape.tsx';
import { makeStyles } from '../theme/theme.tsx';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Without an icon, a porthole onto a seascape is shown. */
  icon?: IconGlyph;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg" padding="xl" align="center" justify="center" style={styles.state}>
      {icon ? (
        <View style={styles.disc}>
          <Icon icon={icon} size={32} color="teal" />
        </View>
      ) : (
        <Seascape seed={title} style={styles.porthole} />
      )}
      <Column gap="xs" style={styles.block}>
        <Text variant="title" heading={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  state: { flexGrow: 1 },
  disc: { padding: space.xl, borderRadius: radius.round, backgroundColor: colors.tealTint },
  porthole: { width: 148, height: 148, borderRadius: radius.round, borderWidth: 6, borderColor: colors.sunken },
  block: { width: '100%', maxWidth: 360 },
  actions: { width: '100%', maxWidth: 280 },
}));
