import type { Dive } from '@scuba-social/core/logbook';
import { offerSites, type Site } from '@scuba-social/core/sites';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Banner, Card, errorMessage, toast } from '../../../ui/index.ts';
import { useLogbook } from '../../logbook/index.ts';
import { useSiteIndex } from '../directory/lists.ts';
import { SiteRow } from '../site-row.tsx';
import { describeDistance } from '../wording.ts';

/** The name that the diver wrote is kept. */
export const atSite = (dive: Dive, site: Site): Dive => ({
  ...dive,
  siteId: site.id,
  siteName: dive.siteName || site.name,
});

function SiteOrOffer({ dive }: { dive: Dive }): ReactNode {
  const navigator = useNavigator();
  const logbook = useLogbook();
  const units = useUnits();
  const index = useSiteIndex().data;
  const site = dive.siteId === null ? undefined : index?.find(dive.siteId);
  if (site) {
    return (
      <Card padding="none">
        <SiteRow site={site} {...navigator.link('Site', { id: site.id })} />
      </Card>
    );
  }

  const [offer] = index && !dive.binned ? offerSites([dive], index) : [];
  if (!offer) return null;
  const accept = (): Promise<void> =>
    logbook
      .change([dive.id], (current) => atSite(current, offer.site))
      .catch((error) => toast(errorMessage(error), { tone: 'danger' }));
  return (
    <Banner
      icon={MapPin}
      title={`Was this at ${offer.site.name}?`}
      message={`It is ${describeDistance(offer.distanceKm, units)} from where this dive was recorded.`}
      action={{ label: 'Link site', onPress: accept }}
    />
  );
}

/** A dive's site in the guide, or an offer of the nearest one. */
export function DiveSite({ dive }: { dive: Dive }): ReactNode {
  return dive.siteId === null && dive.position === null ? null : <SiteOrOffer dive={dive} />;
}
