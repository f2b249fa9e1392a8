import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useOnline } from '../../platform/network/index.ts';
import { Icon } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { Row } from '../layout/stack.tsx';
import { useTheme } from '../theme/theme.tsx';

export const OFFLINE_MESSAGE = "You're offline";

/** A strip that shows while the device has no network. Every Screen has one. */
export function OfflineNotice(): ReactNode {
  const { colors } = useTheme();
  if (useOnline()) return null;
  return (
    <Row role="status" gap="sm" padding="xs" justify="center" style={{ backgroundColor: colors.warningTint }}>
      <Icon icon={CloudOff} size={16} color="warning" />
      <Text variant="label" color="warning">
        {OFFLINE_MESSAGE}
      </Text>
    </Row>
  );
}
