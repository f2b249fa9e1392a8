import { startServer } from '../start-server.ts';

const { url, close } = await startServer(process.env, { jobs: 'manual' });
process.once('disconnect', close);
process.send?.(url);
