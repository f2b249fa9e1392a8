import type { Site } from '@scuba-social/core/sites';
import { type ReactNode, useMemo } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { ListGroup, radius, Section, Text } from '../../../ui/index.ts';
import { formatPosition, MapView } from '../../map/index.ts';
import { useSiteIndex } from '../directory/lists.ts';
import { SiteCredit } from '../site-credit.tsx';
import { SiteRow } from '../site-row.tsx';

const NEARBY = { radiusKm: 50, count: 3 };

export function LocationSection({ site }: { site: Site }): ReactNode {
  const navigator = useNavigator();
  const { id, name, lat, lng } = site;
  const pins = useMemo(() => [{ id, label: name, lat, lng }], [id, name, lat, lng]);
  const nearby =
    useSiteIndex().data?.search({ near: site, radiusKm: NEARBY.radiusKm, among: (other) => other.id !== id }).matches ??
    [];
  return (
    <>
      <Section title="Where">
        <MapView
          label={`Map of ${name}`}
          pins={pins}
          selectedId={id}
          interactive={false}
          style={{ height: 200, borderRadius: radius.card }}
        >
          <SiteCredit />
        </MapView>
        <Text variant="small" color="muted" tabular selectable>
          {`${formatPosition(site)}${site.approxPosition ? ' · Approximate' : ''}`}
        </Text>
      </Section>
      {nearby.length > 0 && (
        <Section title="Nearby sites">
          <ListGroup>
            {nearby.slice(0, NEARBY.count).map((match) => (
              <SiteRow key={match.site.id} {...match} {...navigator.link('Site', { id: match.site.id })} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
