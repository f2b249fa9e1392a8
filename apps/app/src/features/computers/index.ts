export { computersModule } from './inbox/inbox.ts';
export { computerRoutes } from './routes.ts';
