import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { PickFiles } from './types.ts';

function readPiece(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const pickFiles: PickFiles = async () => {
  // The picker copies each file here, where it stays readable at any offset. The copies of the last pick can go.
  const copies = new Directory(Paths.cache, 'DocumentPicker');
  if (copies.exists) copies.delete();
  // No type filter: the systems know none of the logbook formats, and would grey them out.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, size: file.size, read: async (offset, length) => readPiece(file, offset, length) };
  });
};
