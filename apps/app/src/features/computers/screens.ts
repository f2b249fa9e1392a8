export { ComputerScreen } from './computer-screen.tsx';
