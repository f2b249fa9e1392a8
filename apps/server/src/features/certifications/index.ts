import type { Feature } from '../../feature.ts';
import { migrations } from './tables.ts';

export const certifications: Feature = { migrations, personalData: { exported: { certifications: 'userId' } } };
