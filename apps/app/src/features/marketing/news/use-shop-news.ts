import type { ShopNews } from '@scuba-social/core/marketing';
import { type UseQueryResult, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, dataOf } from '../../../api/index.ts';
import { errorMessage, toast } from '../../../ui/index.ts';

const queryKey = ['shop-news'];

export function useShopNews(): UseQueryResult<ShopNews[]> {
  return useQuery({ queryKey, queryFn: () => dataOf(api.GET('/api/me/shop-news')), staleTime: 0 });
}

/** A tick that is saved at once, and goes back if that fails. */
export function useNewsToggle(operatorId: string): { value: boolean; onChange(optedIn: boolean): void } {
  const queries = useQueryClient();
  const saved = useShopNews().data?.find((shop) => shop.operatorId === operatorId)?.optedIn ?? false;
  const saving = useMutation({
    scope: { id: `shop-news-${operatorId}` },
    mutationFn: (optedIn: boolean) =>
      api.PUT('/api/me/shop-news/{operatorId}', { params: { path: { operatorId } }, body: { optedIn } }),
    onSuccess: () => queries.invalidateQueries({ queryKey }),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
  return { value: saving.isPending ? saving.variables : saved, onChange: saving.mutate };
}
