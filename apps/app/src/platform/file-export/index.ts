export { createExport } from './export';
export type { CreateExport, ExportedFile } from './types.ts';
