import { useSession } from '../../../session/index.ts';
import { manifestsModuleFor } from './manifests.ts';

export const manifestsModule = manifestsModuleFor(() => Boolean(useSession.getState().me?.operatorId));
