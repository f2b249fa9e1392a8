import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Icon, makeStyles, Row, Text, WaterBand, water } from '../../../ui/index.ts';

interface ComputerPanelProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** One computer, on a card of deep water. */
export function ComputerPanel({ title, subtitle, trailing, children }: ComputerPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <WaterBand style={styles.panel}>
      <Row gap="md">
        <View style={styles.dial}>
          <Icon icon={Watch} size={26} color="teal" />
        </View>
        <Column grow>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          <Text variant="small" color="muted" role="status">
            {subtitle}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </WaterBand>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  panel: { gap: space.lg, padding: space.lg, borderRadius: radius.card, overflow: 'hidden' },
  dial: { padding: space.sm, borderRadius: radius.round, borderWidth: 2, borderColor: water[0] },
}));
