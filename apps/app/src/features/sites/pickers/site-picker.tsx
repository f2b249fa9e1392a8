import type { Position } from '@scuba-social/core/common';
import { CREDITS, type Site } from '@scuba-social/core/sites';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { type FieldProps, ListRow, PickerField, QueryView } from '../../../ui/index.ts';
import { useSiteIndex } from '../directory/lists.ts';
import { useMySites } from '../directory/my-sites.ts';
import { useOrigins } from '../directory/origin.ts';
import { SiteRow } from '../site-row.tsx';
import { RESULTS_SHOWN, SearchSheet, SheetNote } from './search-sheet.tsx';

export interface SiteChoice {
  /** Null for a name that is not in the directory, and for no site. */
  siteId: string | null;
  siteName: string;
}

interface SiteChoiceProps {
  value: SiteChoice;
  /** Also gives the site itself, where one was picked from the directory. */
  onChange: (choice: SiteChoice, site: Site | null) => void;
  /** Lets the diver keep a name as typed. */
  freeText?: boolean;
  /** Also offers the diver's own unlisted sites. Leave it off for anything that others will see. */
  ownSites?: boolean;
  /** Sites are offered by their distance from here, or else from the diver. */
  near?: Position | null | undefined;
}

function Choices({ text, value, onChange, freeText, ownSites, near }: SiteChoiceProps & { text: string }): ReactNode {
  const index = useSiteIndex();
  const favourites = new Set(useMySites()?.favouriteIds);
  const { device, home } = useOrigins();
  const origin = near ?? device ?? home ?? undefined;

  const asTyped = freeText && text !== '' && (
    <ListRow
      icon={PenLine}
      title={`Use “${text}”`}
      subtitle="As typed, without a place in the directory"
      trailing={null}
      onPress={() => onChange({ siteId: null, siteName: text }, null)}
    />
  );
  return (
    <>
      {asTyped}
      {text === '' && value.siteName !== '' && (
        <ListRow
          title={`Remove ${value.siteName}`}
          destructive
          onPress={() => onChange({ siteId: null, siteName: '' }, null)}
        />
      )}
      <QueryView query={index}>
        {(sites) => {
          const found = sites.search({ text, near: origin }).matches;
          const offered = found.filter(({ site }) => ownSites || site.status === undefined);
          const favouritesFirst = text === '' && !near && !device;
          if (favouritesFirst)
            offered.sort((a, b) => Number(favourites.has(b.site.id)) - Number(favourites.has(a.site.id)));
          return (
            <>
              {offered.slice(0, RESULTS_SHOWN).map(({ site, distanceKm }) => (
                <SiteRow
                  key={site.id}
                  site={site}
                  distanceKm={distanceKm}
                  isFavourite={favourites.has(site.id)}
                  onPress={() => onChange({ siteId: site.id, siteName: site.name }, site)}
                />
              ))}
              <SheetNote>
                {offered.length === 0 ? 'No site in the directory has that name.' : CREDITS.osm.text}
              </SheetNote>
            </>
          );
        }}
      </QueryView>
    </>
  );
}

/** Mount it to open it. */
export function SiteSheet({ onClose, ...props }: SiteChoiceProps & { onClose: () => void }): ReactNode {
  function choose(choice: SiteChoice, site: Site | null): void {
    onClose();
    props.onChange(choice, site);
  }
  return (
    <SearchSheet title="Choose a site" label="Search sites" onClose={onClose}>
      {(text) => <Choices {...props} text={text} onChange={choose} />}
    </SearchSheet>
  );
}

/** Picks a site by name, region or nearness. It works with no signal. */
export function SitePicker({ label, hint, error, grow, ...choice }: SiteChoiceProps & FieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...{ label, hint, error, grow }}
        icon={MapPin}
        text={choice.value.siteName}
        placeholder="Choose a site"
        onPress={() => setOpen(true)}
      />
      {open && <SiteSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
