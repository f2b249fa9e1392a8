import { type Site, sitePlace } from '@scuba-social/core/sites';
import type { ReactNode } from 'react';
import { Photo } from '../../../account/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Badge, Column, counted, Figure, Row, radius, Seascape, Text, useIsWide } from '../../../ui/index.ts';
import { formatRating } from '../../reviews/index.ts';
import { capitalise, DIFFICULTY_LABELS, describeDepth, ENTRY_LABELS } from '../wording.ts';
import type { SiteDetail } from './site-detail.ts';

export function SiteHero({ site, detail }: { site: Site; detail: SiteDetail | undefined }): ReactNode {
  const depth = describeDepth(site, useUnits());
  const picture = { height: useIsWide() ? 220 : 160, borderRadius: radius.card };
  const [cover] = detail?.photos ?? [];
  const place = [site.locality !== site.region && site.locality, sitePlace(site)].filter(Boolean).join(', ');
  const tags = [...site.kinds.map(capitalise), ...(site.entry ? [ENTRY_LABELS[site.entry]] : [])];
  return (
    <>
      {cover ? <Photo {...cover} style={picture} /> : <Seascape seed={site.id} style={picture} />}
      {(place !== '' || tags.length > 0) && (
        <Column gap="sm">
          {place !== '' && <Text color="muted">{place}</Text>}
          {tags.length > 0 && (
            <Row gap="sm" wrap>
              {tags.map((tag) => (
                <Badge key={tag} label={tag} />
              ))}
            </Row>
          )}
        </Column>
      )}
      <Row gap="xl" wrap>
        <Figure label="Depth" value={depth ? capitalise(depth.value) : 'Unknown'} unit={depth?.unit} />
        <Figure label="Difficulty" value={site.difficulty ? DIFFICULTY_LABELS[site.difficulty] : 'Unknown'} />
        {typeof detail?.ratingAvg === 'number' && (
          <Figure label={counted(detail.reviewCount, 'review')} value={formatRating(detail.ratingAvg)} unit="/ 5" />
        )}
      </Row>
    </>
  );
}
