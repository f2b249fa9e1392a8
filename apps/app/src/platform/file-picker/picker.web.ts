import { getDocumentAsync } from 'expo-document-picker';
import type { PickFiles } from './types.ts';

export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  for (const { uri } of assets ?? []) URL.revokeObjectURL(uri);
  return (assets ?? [])
    .flatMap(({ file }) => file ?? [])
    .map((file) => ({
      name: file.name,
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    }));
};
