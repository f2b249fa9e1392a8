import { type Certification, cardTitle, formatCardCode } from '@scuba-social/core/certifications';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { shareText } from '../../../platform/share/index.ts';
import { Button, Card, Column, errorMessage, radius, Text, toast } from '../../../ui/index.ts';

/** The code is black on white in the dark too, with the margin that scanners need. */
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
        <View role="img" aria-label={`QR code of ${cardTitle(card)}`} style={styles.code}>
          <QRCode value={card.qrToken} size={220} quietZone={28} />
        </View>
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
  code: { overflow: 'hidden', borderRadius: radius.control },
  text: { letterSpacing: 0.5 },
});
