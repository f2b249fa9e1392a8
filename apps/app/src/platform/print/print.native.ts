import { printAsync } from 'expo-print';

/** Opens the system's print dialog. iOS rejects when the dialog is closed without printing, which is no failure. */
export async function printHtml(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
