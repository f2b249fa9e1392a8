export { catchUpAfterRestore, restoreBackup, takeBackup } from './backups.ts';
export { setModerator } from './features/accounts/index.ts';
export { readPage, replacePage } from './features/pages/index.ts';
export { importDirectory } from './features/sites/index.ts';
export { type Clock, type Environment, type Providers, type Services, StartupError } from './infra/index.ts';
export { openApiDocument } from './openapi-document.ts';
export { type RunningServer, type ServerOverrides, startServer } from './start-server.ts';
export { withServices } from './with-services.ts';
