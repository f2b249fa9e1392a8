export { SitePosts } from './posts/site-posts.tsx';
