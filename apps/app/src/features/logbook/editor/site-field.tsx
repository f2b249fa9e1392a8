import { recordedPosition } from '@scuba-social/core/logbook';
import { type Site, sitePlace } from '@scuba-social/core/sites';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useController } from 'react-hook-form';
import { Column, IconButton, ListGroup, ListRow, TextField } from '../../../ui/index.ts';
import { SiteSheet, useSiteIndex } from '../../sites/index.ts';
import { Suggestions } from './suggestions.tsx';
import type { DiveFormApi } from './use-dive-editor.ts';

const MATCHES_SHOWN = 3;
const MIN_SEARCH_LENGTH = 2;

export function SiteField({ form }: { form: DiveFormApi }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'site' });
  const site = field.value;
  const index = useSiteIndex().data;
  const [browsing, setBrowsing] = useState(false);
  const [hasTyped, setHasTyped] = useState(false);
  const text = useDeferredValue(site.siteName.trim());

  const linked = site.siteId === null ? undefined : index?.find(site.siteId);
  const recorded = recordedPosition(site.position, linked);
  const rename = (siteName: string): void => field.onChange({ siteName, siteId: null, position: recorded });
  const pick = ({ id, name, lat, lng }: Site): void =>
    field.onChange({ siteId: id, siteName: name, position: recorded ?? { lat, lng } });

  const isSearching = hasTyped && site.siteId === null && text.length >= MIN_SEARCH_LENGTH;
  const matches = isSearching
    ? index?.search({ text, near: recorded ?? undefined }).matches.slice(0, MATCHES_SHOWN)
    : [];
  return (
    <Column gap="xs">
      <TextField
        label="Site"
        icon={MapPin}
        placeholder="Where did you dive?"
        autoCapitalize="words"
        value={site.siteName}
        onChange={(typed) => {
          setHasTyped(true);
          rename(typed);
        }}
        hint={linked && (sitePlace(linked) || 'From the guide')}
        error={fieldState.error?.message}
        trailing={
          <IconButton icon={MapIcon} label="Choose from the guide" color="teal" onPress={() => setBrowsing(true)} />
        }
      />
      {site.siteId === null && (
        <Suggestions
          itemsOf={({ siteId, siteName, position }) => [{ siteId, siteName, position }]}
          nameOf={({ siteName }) => siteName}
          typed={site.siteName}
          onPick={field.onChange}
        />
      )}
      {matches && matches.length > 0 && (
        <ListGroup>
          {matches.map(({ site: match }) => (
            <ListRow
              key={match.id}
              icon={MapPin}
              title={match.name}
              subtitle={sitePlace(match)}
              trailing={null}
              onPress={() => pick(match)}
            />
          ))}
        </ListGroup>
      )}
      {browsing && (
        <SiteSheet
          ownSites
          freeText
          value={site}
          near={recorded}
          onChange={({ siteName }, picked) => (picked ? pick(picked) : rename(siteName))}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Column>
  );
}
