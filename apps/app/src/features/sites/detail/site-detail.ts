import type { UseQueryResult } from '@tanstack/react-query';
import { $api, type paths } from '../../../api/index.ts';

export type SiteDetail = paths['/api/sites/{id}']['get']['responses'][200]['content']['application/json'];

export function useSiteDetail(id: string): UseQueryResult<SiteDetail, unknown> {
  return $api.useQuery(
    'get',
    '/api/sites/{id}',
    { params: { path: { id } } },
    { meta: { live: ['sites'], offline: true } },
  );
}
