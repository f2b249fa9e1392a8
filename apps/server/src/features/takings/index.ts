import type { Feature } from '../../feature.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export const takings: Feature = { migrations, routes };
