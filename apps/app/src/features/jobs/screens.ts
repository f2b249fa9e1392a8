export { JobScreen } from './board/job-screen.tsx';
export { JobsScreen } from './board/jobs-screen.tsx';
export { JobEditorScreen } from './employer/job-editor-screen.tsx';
export { PostedJobScreen } from './employer/posted-job-screen.tsx';
export { ShopJobsScreen } from './employer/shop-jobs-screen.tsx';
export { ApplyScreen } from './seeker/apply-screen.tsx';
export { JobProfileScreen } from './seeker/job-profile-screen.tsx';
