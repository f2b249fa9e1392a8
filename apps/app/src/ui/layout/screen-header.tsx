import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../basics/button.tsx';
import { Text } from '../basics/text.tsx';
import { space } from '../theme/tokens.ts';
import { Column, Row } from './stack.tsx';

interface ScreenHeaderProps {
  title: string;
  subtitle: string | undefined;
  level: 1 | 2;
  onBack: (() => void) | undefined;
  actions: ReactNode;
}

export function ScreenHeader({ title, subtitle, level, onBack, actions }: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      <Column grow>
        <Text variant={onBack ? 'title' : 'display'} heading={level} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
  withBack: { paddingLeft: space.xs },
});
