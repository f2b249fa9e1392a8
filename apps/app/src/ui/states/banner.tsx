import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../basics/button.tsx';
import { Icon, type IconGlyph } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { Column, Row } from '../layout/stack.tsx';
import { useTheme } from '../theme/theme.tsx';
import { type Tone, tones } from '../theme/tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

const ICONS: Record<Tone, IconGlyph> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'loading'>;
}

/** A message that stays in the page until its cause is gone. */
export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactNode {
  const { colors, radius } = useTheme();
  const { color, ground } = tones[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="md"
      padding="md"
      style={{ borderRadius: radius.control, backgroundColor: colors[ground] }}
    >
      <Icon icon={icon ?? ICONS[tone]} color={color} />
      <Column grow>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small">{message}</Text>
      </Column>
      {action && <Button {...action} compact style={{ maxWidth: '40%' }} />}
    </Row>
  );
}
