import type { Position } from '@scuba-social/core/common';
import type { Bounds, SiteMatch } from '@scuba-social/core/sites';
import { type ReactNode, useMemo, useState } from 'react';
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
  onAreaChange: (area: Bounds) => void;
  onFail: () => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function ResultsMap({ matches, favourites, children, ...map }: ResultsMapProps): ReactNode {
  const navigator = useNavigator();
  const [selectedId, setSelectedId] = useState<string>();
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
      onPinPress={setSelectedId}
      onPress={() => setSelectedId(undefined)}
    >
      <SiteCredit />
      {children}
      {selected && (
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
  card: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.xl, maxWidth: 420 },
});
