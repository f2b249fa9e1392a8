import { CREDITS, type SiteMatch } from '@scuba-social/core/sites';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Column, Divider, LongList, Text } from '../../../ui/index.ts';
import { SiteRow } from '../site-row.tsx';

interface ResultsListProps {
  matches: SiteMatch[];
  favourites: ReadonlySet<string>;
  selectedId: string | undefined;
  header: ReactElement;
  empty: ReactElement;
}

export function ResultsList({ matches, favourites, selectedId, header, empty }: ResultsListProps): ReactNode {
  const navigator = useNavigator();
  return (
    <LongList
      role="group"
      aria-label="Sites found"
      data={matches}
      extraData={favourites}
      keyExtractor={({ site }) => site.id}
      renderItem={({ item }) => (
        <SiteRow
          {...item}
          selected={item.site.id === selectedId}
          isFavourite={favourites.has(item.site.id)}
          {...navigator.link('Site', { id: item.site.id })}
        />
      )}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <Column padding="lg" align="center">
          <Text variant="caption" color="muted" align="center">
            {CREDITS.osm.text}
          </Text>
          <Button label="Data sources" variant="ghost" compact {...navigator.link('DataSources')} />
        </Column>
      }
    />
  );
}
