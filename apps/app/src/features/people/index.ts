export { PersonAvatar, PersonRow } from './person-row.tsx';
export { useFriendRequests, useFriends, useWaitingRequestCount } from './queries.ts';
