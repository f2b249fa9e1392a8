import { type BarcodeSettings, CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsFocused } from '../../navigation/index.ts';
import { Button, Column, Icon, makeStyles, Row, Text, WaterBand, water } from '../../ui/index.ts';
import { type CameraState, useCamera } from './use-camera.ts';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const CORNERS = 'M2 22V10q0-8 8-8h12M78 2h12q8 0 8 8v12M98 78v12q0 8-8 8H78M22 98H10q-8 0-8-8V78';

const NOTES: Partial<Record<CameraState, string>> = {
  unasked: 'Point the camera at the QR code.',
  refused: `The camera is blocked. Allow it in ${Platform.OS === 'web' ? 'this site’s settings in your browser' : 'Settings'}, or type the code.`,
  failed: 'The camera could not start. Try again, or type the code.',
};

/** Calls `onRead` for every frame with a QR code in it. The camera is off while another screen covers this one. */
export function Viewfinder({ onRead }: { onRead: (text: string) => void }): ReactNode {
  const styles = useStyles();
  const { state, start, fail } = useCamera();
  const isFocused = useIsFocused();
  const note = NOTES[state];
  return (
    <WaterBand style={styles.frame}>
      {state === 'on' && isFocused && (
        <>
          <CameraView
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onRead(data)}
            onMountError={fail}
            style={StyleSheet.absoluteFill}
          />
          <View role="img" aria-label="Camera. Hold the QR code inside the corners." style={styles.corners}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
              <Path d={CORNERS} fill="none" stroke={water[0]} strokeWidth={2.5} strokeLinecap="round" />
            </Svg>
          </View>
        </>
      )}
      {note && (
        <Column gap="md" padding="xl" align="center">
          <Icon icon={state === 'unasked' ? ScanLine : CameraOff} size={40} color="teal" />
          <Text align="center">{note}</Text>
          <Row gap="sm" justify="center" wrap>
            <Button label={state === 'unasked' ? 'Use the camera' : 'Try again'} variant="primary" onPress={start} />
            {state === 'refused' && Platform.OS !== 'web' && (
              <Button label="Open Settings" onPress={() => void Linking.openSettings()} />
            )}
          </Row>
        </Column>
      )}
    </WaterBand>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  frame: { minHeight: 300, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  corners: { width: 210, height: 210 },
}));
