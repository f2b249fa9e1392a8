const OWN_DECODER = { overrides: { locateFile: (): string => '/dist/zxing_reader.wasm' } };

/** In a browser that has no decoder, expo-camera would fetch one from a public CDN. Ours also works offline. */
export async function prepareCodeReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector/ponyfill');
  prepareZXingModule(OWN_DECODER);
}
