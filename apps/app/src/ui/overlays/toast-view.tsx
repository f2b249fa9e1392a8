import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../basics/button.tsx';
import { Icon } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { Row } from '../layout/stack.tsx';
import { useAnnouncement } from '../states/use-announcement.ts';
import { OnWater } from '../theme/theme.tsx';
import { palettes, radius, space } from '../theme/tokens.ts';
import { dismissToast, useOverlays } from './overlay-store.ts';

const READ_MS = 4_000;
const DECIDE_MS = 10_000;
/** Clears a tab bar with a floating button above it. */
const BOTTOM_CLEARANCE = 136;

export function ToastView(): ReactNode {
  const toast = useOverlays((overlays) => overlays.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.action || toast.tone === 'danger' ? DECIDE_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <View aria-live="polite" style={[styles.slot, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
      {toast && (
        <OnWater>
          <Row role="status" gap="md" style={[styles.toast, !toast.action && styles.passive]}>
            {toast.tone === 'danger' && <Icon icon={CircleAlert} color="danger" />}
            <Text variant="small">{toast.message}</Text>
            {toast.action && <Button label={toast.action.label} variant="ghost" compact onPress={act} />}
          </Row>
        </OnWater>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: palettes.onWater.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
  passive: { pointerEvents: 'none' },
});
