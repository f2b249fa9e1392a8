import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../basics/button.tsx';
import { Text } from '../basics/text.tsx';
import { Column, Row } from '../layout/stack.tsx';
import { useIsWide } from '../layout/use-is-wide.ts';
import { makeStyles, SystemTheme } from '../theme/theme.tsx';
import { useReducedMotion } from '../theme/use-reduced-motion.ts';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the backdrop, Escape and Android's Back. */
  onClose: () => void;
  /** On iOS, called once the sheet has left the screen. */
  onDismiss?: () => void;
  footer?: ReactNode;
  /** `false` when the content scrolls itself. The sheet then stands at its full height. */
  scroll?: boolean;
  /** `false` for rows that reach the edges. */
  padded?: boolean;
  children?: ReactNode;
}

function PanelBody({ title, onClose, footer, scroll = true, padded = true, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centred]}>
      <View onStartShouldSetResponder={() => true} onResponderRelease={onClose} style={StyleSheet.absoluteFill} />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.panel, wide ? styles.dialog : { paddingBottom: insets.bottom }, !scroll && styles.tall]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, padded && styles.padded]}
          >
            {children}
          </ScrollView>
        ) : (
          <Column grow style={padded && styles.padded}>
            {children}
          </Column>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The modal frame that sheets and questions share. `above` is drawn over it. */
export function Panel({ above, ...sheet }: SheetProps & { above?: ReactNode }): ReactNode {
  const still = useReducedMotion() || Platform.OS === 'web';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={sheet.visible}
      aria-label={sheet.title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={sheet.onClose}
      onDismiss={sheet.onDismiss}
    >
      <SystemTheme>
        <PanelBody {...sheet} />
        {above}
      </SystemTheme>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  dialog: { maxWidth: 480, maxHeight: '80%', borderRadius: radius.card, borderWidth: 1, borderColor: colors.line },
  tall: { height: '90%' },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  body: { paddingTop: space.xs, paddingBottom: space.lg },
  padded: { gap: space.lg, paddingHorizontal: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
