export * from './photo-parent.ts';
