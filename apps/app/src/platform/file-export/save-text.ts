import { createExport } from './export';

/** Hands the user a small text file. */
export async function saveText(name: string, mimeType: string, text: string): Promise<void> {
  const file = createExport(name, mimeType);
  try {
    file.write(new TextEncoder().encode(text));
    await file.close();
  } finally {
    file.discard();
  }
}
