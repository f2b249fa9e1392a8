import type { Dive } from '@scuba-social/core/logbook';
import { offerSites, type SiteOffer } from '@scuba-social/core/sites';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, counted } from '../../../ui/index.ts';
import { useAllDives } from '../../logbook/index.ts';
import { type ListQuery, useSiteIndex } from '../directory/lists.ts';

export function useSiteOffers(): ListQuery<SiteOffer<Dive>[]> {
  const dives = useAllDives();
  const index = useSiteIndex();
  const data = useMemo(
    () =>
      dives.data &&
      index.data &&
      offerSites(
        dives.data.filter((dive) => !dive.binned),
        index.data,
      ),
    [dives.data, index.data],
  );
  const { error, fetchStatus, refetch } = dives.data ? index : dives;
  return { data, error, fetchStatus, refetch };
}

export const countDives = (offers: SiteOffer<Dive>[]): number =>
  offers.reduce((sum, { dives }) => sum + dives.length, 0);

/** Shown while any dive has a position near a site of the directory, and no site. */
export function SiteOffersNotice(): ReactNode {
  const navigator = useNavigator();
  const count = countDives(useSiteOffers().data ?? []);
  if (count === 0) return null;
  return (
    <Banner
      icon={MapPin}
      message={`${counted(count, 'dive')} can be linked to a site in the guide.`}
      action={{ label: 'Match sites', onPress: () => navigator.navigate('MatchDives') }}
    />
  );
}
