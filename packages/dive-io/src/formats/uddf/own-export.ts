/** The generator that this app's exports name. In them 0 is a value, and nothing is to be filled in or tidied. */
export const GENERATOR_NAME = 'Scuba Diving Social';

/** What UDDF has no element for is written as lines of notes, which other apps can show and this one reads back. */
export const REMARKS = {
  tag: 'Tag: ',
  favourite: 'Favourite dive',
  timeUnknown: 'Time of day unknown',
  speciesKey: 'Species key: ',
} as const;
