export { CodeScanner } from './code-scanner.tsx';
export { ScannableCode } from './scannable-code.tsx';
