export { createExport } from './export';
export { saveText } from './save-text.ts';
export type { CreateExport, ExportedFile } from './types.ts';
