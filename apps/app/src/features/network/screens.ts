export { SharedDiveScreen } from './dives/shared-dive-screen.tsx';
export { TaggedDivesScreen } from './dives/tagged-dives-screen.tsx';
export { NetworkScreen } from './network-screen.tsx';
export { BlockedPeopleScreen } from './people/blocked-people-screen.tsx';
export { PeopleScreen } from './people/people-screen.tsx';
export { PersonScreen } from './people/person-screen.tsx';
export { EditPostScreen, NewPostScreen } from './posts/editor-screens.tsx';
export { PostScreen } from './posts/post-screen.tsx';
