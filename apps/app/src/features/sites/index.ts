export { useSiteIndex, useSpeciesList } from './directory/lists.ts';
export { type Origin, useOrigins } from './directory/origin.ts';
export { DiveMapSection } from './dives/dive-map.tsx';
export { DiveSite } from './dives/dive-site.tsx';
export { SiteOffersNotice } from './dives/site-offers.tsx';
export { SearchSheet, SheetNote } from './pickers/search-sheet.tsx';
export { type SiteChoice, SitePicker, SiteSheet } from './pickers/site-picker.tsx';
export { SiteRow } from './site-row.tsx';
export { CURRENT_LABELS, describeDistance } from './wording.ts';
