import { CERTIFICATIONS_TOPIC, type Certification } from '@scuba-social/core/certifications';
import { queryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api, dataOf } from '../../api/index.ts';

const WALLET = queryOptions({
  queryKey: [CERTIFICATIONS_TOPIC],
  queryFn: () => dataOf(api.GET('/api/certifications')),
  meta: { live: [CERTIFICATIONS_TOPIC], offline: true },
});

/** The user's cards, the highest first. They are kept on the device, codes included. */
export function useCertifications(): UseQueryResult<Certification[]> {
  return useQuery(WALLET);
}

/** Fetches the wallet at each start, so that it is there on the dock even if it was never opened on this device. */
export function WalletKeeper(): null {
  useQuery({ ...WALLET, notifyOnChangeProps: [] });
  return null;
}
