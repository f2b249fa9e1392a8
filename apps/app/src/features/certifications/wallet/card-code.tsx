import { type Certification, cardTitle, formatCardCode } from '@scuba-social/core/certifications';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shareText } from '../../../platform/share/index.ts';
import { Button, Card, Column, errorMessage, Text, toast } from '../../../ui/index.ts';
import { ScannableCode } from '../../scanner/index.ts';

export function CardCode({ card }: { card: Certification }): ReactNode {
  const code = formatCardCode(card.qrToken);
  const share = (): Promise<void> =>
    shareText(code).then(
      (how) => (how === 'copied' ? toast('Code copied') : undefined),
      (error: unknown) => toast(errorMessage(error), { tone: 'danger' }),
    );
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
