import * as z from 'zod';

/** The line that a source of data asks to be shown. */
export const creditSchema = z.object({ text: z.string(), url: z.string().nullable() });
export type Credit = z.infer<typeof creditSchema>;

export const CREDITS = {
  osm: {
    text: 'Dive site data © OpenStreetMap contributors, available under the Open Database License.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  wikidata: { text: 'Dive sites from Wikidata, CC0.', url: 'https://www.wikidata.org' },
  rls: {
    text: "Survey sites, species names and sightings adapted from Reef Life Survey (Reef Life Survey Foundation; Edgar & Stuart-Smith 2014), CC BY 4.0. Data was sourced from Australia's Integrated Marine Observing System (IMOS) – IMOS is enabled by the National Collaborative Research Infrastructure Strategy (NCRIS).",
    url: 'https://doi.org/10.1038/sdata.2014.7',
  },
  gbif: {
    text: 'Species keys from GBIF Secretariat (2023). GBIF Backbone Taxonomy. Checklist dataset, CC BY 4.0.',
    url: 'https://doi.org/10.15468/39omei',
  },
  worms: {
    text: 'Species names adapted from WoRMS Editorial Board (2024). World Register of Marine Species. Available from https://www.marinespecies.org at VLIZ. doi:10.14284/170, CC BY 4.0.',
    url: 'https://www.marinespecies.org',
  },
  geonames: { text: 'Place names adapted from GeoNames, CC BY 4.0.', url: 'https://www.geonames.org' },
  naturalEarth: { text: 'Base map made with Natural Earth, public domain.', url: 'https://www.naturalearthdata.com' },
} as const satisfies Record<string, Credit>;

/** For what ships with the product: the starter lists' positions and keys, the home-town search and the base map. */
export const BUNDLED_CREDITS: readonly Credit[] = [
  CREDITS.osm,
  CREDITS.rls,
  CREDITS.gbif,
  CREDITS.geonames,
  CREDITS.naturalEarth,
];
