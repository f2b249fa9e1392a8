import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius } from '../../ui/index.ts';

/** Black on white in the dark too, with the margin that scanners need. */
export function ScannableCode({ code, label }: { code: string; label: string }): ReactNode {
  return (
    <View role="img" aria-label={label} style={styles.code}>
      <QRCode value={code} size={220} quietZone={28} />
    </View>
  );
}

const styles = StyleSheet.create({ code: { overflow: 'hidden', borderRadius: radius.control } });
