import { type Certification, cardTitle, formatCardCode } from '@scuba-social/core/certifications';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, shareWithToast, Text } from '../../../ui/index.ts';
import { ScannableCode } from '../../scanner/index.ts';

export function CardCode({ card }: { card: Certification }): ReactNode {
  const code = formatCardCode(card.qrToken);
  const share = (): Promise<void> => shareWithToast(code, 'Code copied');
  return (
    <Card>
      <Column gap="sm" align="center">
        <ScannableCode code={card.qrToken} label={`QR code of ${cardTitle(card)}`} />
        <Text variant="title" align="center" selectable testID="card-code" style={styles.text}>
          {code}
        </Text>
        <Text variant="small" color="muted" align="center">
          Show this at check-in. It works with no signal, and only a shop’s staff can look it up.
        </Text>
        <Button label="Share code" icon={Share2} compact onPress={share} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: 0.5 },
});
