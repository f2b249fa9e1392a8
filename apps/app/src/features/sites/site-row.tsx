import { sitePlace } from '@scuba-social/core/sites';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useUnits } from '../../session/index.ts';
import { Badge, Column, Icon, makeStyles, Row, Seascape, Text, Touchable } from '../../ui/index.ts';
import type { KnownSite } from './directory/lists.ts';
import {
  capitalise,
  DIFFICULTY_LABELS,
  DIFFICULTY_TONES,
  describeDepth,
  describeDistance,
  STATUS_LABELS,
} from './wording.ts';

interface SiteRowProps {
  site: KnownSite;
  distanceKm?: number | null;
  isFavourite?: boolean;
  selected?: boolean;
  href?: string;
  onPress: () => void;
}

export function SiteRow({ site, distanceKm = null, isFavourite, selected, href, onPress }: SiteRowProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const depth = describeDepth(site, units);
  const status = site.status && STATUS_LABELS[site.status];
  const where = [sitePlace(site), distanceKm !== null && describeDistance(distanceKm, units)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      href={href}
      onPress={onPress}
      feedback={selected ? 'fade' : 'wash'}
      style={[styles.row, selected && styles.selected]}
    >
      <Seascape seed={site.id} style={styles.picture} />
      <Column grow>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {site.name}
          </Text>
          {isFavourite && <Icon icon={Heart} size={16} color="coral" filled label="Favourite" />}
        </Row>
        {where !== '' && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {where}
          </Text>
        )}
        <Row gap="sm" wrap style={styles.facts}>
          {status && <Badge label={status} tone="info" />}
          {site.difficulty && (
            <Badge label={DIFFICULTY_LABELS[site.difficulty]} tone={DIFFICULTY_TONES[site.difficulty]} />
          )}
          <Text variant="caption" color="muted" tabular>
            {[
              depth ? `${capitalise(depth.value)} ${depth.unit}` : 'Depth unknown',
              ...site.kinds.slice(0, 2).map(capitalise),
            ].join(' · ')}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.tealTint },
  picture: { width: 64, height: 64, borderRadius: radius.control },
  facts: { marginTop: 2 },
}));
