/** The names under which every format reports what the logbook has no place for. */
export const NOT_KEPT = {
  airTemperature: 'Air temperature',
  altitude: 'Altitude, surface pressure and salinity',
  conditions: 'Weather, current and other conditions',
  deco: 'Decompression and oxygen exposure data',
  diver: 'Personal, medical and certification records',
  equipment: 'Equipment other than tanks and weights',
  events: 'Alarms, bookmarks and the times of gas switches',
  guides: 'Guides, operators and boats',
  heading: 'Compass headings and tracks',
  heartRate: 'Heart rate',
  otherComputers: 'Profiles from a second computer on the same dive',
  photos: 'Photos and videos',
  rating: 'Ratings',
  rebreather: 'Oxygen sensors and set points',
  siteDetails: 'Regions and descriptions of sites and trips',
  unusedTanks: 'Tanks and gases that were listed but not used',
  visibility: 'Visibility in words or stars',
} as const;

/** A format's own field names, separated by spaces, for each kind of data that is not kept. */
export function notKeptByField(fields: Partial<Record<keyof typeof NOT_KEPT, string>>): Map<string, string> {
  return new Map(
    Object.entries(fields).flatMap(([kind, names]) =>
      names.split(' ').map((name) => [name, NOT_KEPT[kind as keyof typeof NOT_KEPT]] as const),
    ),
  );
}
