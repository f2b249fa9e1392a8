import type { Position } from '@scuba-social/core/common';
import type { Bounds, SiteMatch } from '@scuba-social/core/sites';
import { type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useNavigator } from '../../../navigation/index.ts';
import { Card, space } from '../../../ui/index.ts';
import { MapView } from '../../map/index.ts';
import { SiteCredit } from '../site-credit.tsx';
import { SiteRow } from '../site-row.tsx';

interface ResultsMapProps {
  matches: SiteMatch[];
  focus: Position[];
  favourites: ReadonlySet<string>;
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
  /** Shows the selected site over the map, for when there is no list beside it. */
  showsCard: boolean;
  onAreaChange: (area: Bounds) => void;
  onFail: () => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function ResultsMap({
  matches,
  favourites,
  selectedId,
  onSelect,
  showsCard,
  children,
  ...map
}: ResultsMapProps): ReactNode {
  const navigator = useNavigator();
  const selected = matches.find(({ site }) => site.id === selectedId);
  const pins = useMemo(
    () => matches.map(({ site: { id, name, lat, lng } }) => ({ id, label: name, lat, lng })),
    [matches],
  );
  return (
    <MapView
      {...map}
      label="Map of dive sites"
      pins={pins}
      selectedId={selectedId}
      onPinPress={onSelect}
      onPress={() => onSelect(undefined)}
      wheelZoom
    >
      <SiteCredit />
      {children}
      {showsCard && selected && (
        <Card padding="none" style={styles.card}>
          <SiteRow
            {...selected}
            isFavourite={favourites.has(selected.site.id)}
            {...navigator.link('Site', { id: selected.site.id })}
          />
        </Card>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.xl },
});
