export { PersonAvatar, PersonRow } from './person-row.tsx';
