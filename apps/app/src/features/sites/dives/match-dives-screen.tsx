import type { Dive } from '@scuba-social/core/logbook';
import type { SiteOffer } from '@scuba-social/core/sites';
import { useMutation } from '@tanstack/react-query';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import {
  Banner,
  Button,
  CheckboxRow,
  counted,
  EmptyState,
  errorMessage,
  ListGroup,
  QueryView,
  Screen,
  Text,
  toast,
} from '../../../ui/index.ts';
import { useLogbook } from '../../logbook/index.ts';
import { describeDistance } from '../wording.ts';
import { atSite } from './dive-site.tsx';
import { countDives, useSiteOffers } from './site-offers.tsx';

const NAMES_SHOWN = 3;

function loggedNames({ dives }: SiteOffer<Dive>): string {
  const names = [...new Set(dives.map((dive) => dive.siteName))].filter(Boolean).slice(0, NAMES_SHOWN);
  return names.length > 0 ? `, logged as ${names.map((name) => `“${name}”`).join(', ')}` : '';
}

export function MatchDivesScreen(): ReactNode {
  const navigator = useNavigator();
  const logbook = useLogbook();
  const units = useUnits();
  const offers = useSiteOffers();
  const [declined, setDeclined] = useState<string[]>([]);
  const accepted = offers.data?.filter(({ site }) => !declined.includes(site.id)) ?? [];
  const count = countDives(accepted);

  const linking = useMutation({
    async mutationFn() {
      const sites = new Map(accepted.flatMap(({ site, dives }) => dives.map((dive) => [dive.id, site] as const)));
      await logbook.change([...sites.keys()], (dive) => {
        const site = sites.get(dive.id);
        return site ? atSite(dive, site) : dive;
      });
      return sites.size;
    },
    onSuccess(linked) {
      toast(`${counted(linked, 'dive')} linked`);
      navigator.goBack();
    },
  });

  const footer = count > 0 && (
    <>
      {linking.error && <Banner tone="danger" message={errorMessage(linking.error)} />}
      <Button
        label={`Link ${counted(count, 'dive')}`}
        variant="primary"
        loading={linking.isPending}
        onPress={() => linking.mutate()}
      />
    </>
  );
  return (
    <Screen title="Match sites" footer={footer}>
      <QueryView query={offers}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon={MapPinCheck}
              title="Nothing to match"
              message="Dives that were imported with a position near a known site appear here."
            />
          ) : (
            <>
              <Text color="muted">
                These are the nearest sites to where your dives were recorded. The names that you wrote are kept.
              </Text>
              <ListGroup>
                {all.map((offer) => (
                  <CheckboxRow
                    key={offer.site.id}
                    inset
                    label={offer.site.name}
                    hint={`${counted(offer.dives.length, 'dive')} ${describeDistance(offer.distanceKm, units)} away${loggedNames(offer)}`}
                    value={!declined.includes(offer.site.id)}
                    onChange={(on) =>
                      setDeclined(on ? declined.filter((id) => id !== offer.site.id) : [...declined, offer.site.id])
                    }
                  />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
