export { CodeScanner } from './code-scanner.tsx';
