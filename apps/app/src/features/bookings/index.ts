export { DiverSeats } from './manager/diver-seats.tsx';
