import type { Profile } from '@scuba-social/core/accounts';
import type { Subject } from './pictures/index.ts';

export const DEMO_PASSWORD = 'blue-water-demo';

export interface Character {
  profile: Profile;
  avatar: Subject;
  /** What this account is good for trying. Those that have one are offered for signing in. */
  role?: string;
}

const TOWNS = {
  lisbon: { region: 'Lisbon, Portugal', lat: 38.72, lng: -9.14 },
  sesimbra: { region: 'Sesimbra, Portugal', lat: 38.44, lng: -9.1 },
  cascais: { region: 'Cascais, Portugal', lat: 38.7, lng: -9.42 },
  dahab: { region: 'Dahab, Egypt', lat: 28.5, lng: 34.51 },
  denpasar: { region: 'Denpasar, Indonesia', lat: -8.65, lng: 115.22 },
  monterey: { region: 'Monterey, United States', lat: 36.6, lng: -121.89 },
  oban: { region: 'Oban, United Kingdom', lat: 56.41, lng: -5.47 },
  naha: { region: 'Naha, Japan', lat: 26.21, lng: 127.68 },
};

function character(
  displayName: string,
  town: keyof typeof TOWNS,
  experienceLevel: Profile['experienceLevel'],
  style: Profile['style'],
  avatar: Subject,
  role?: string,
): Character {
  return { profile: { displayName, ...TOWNS[town], experienceLevel, style }, avatar, role };
}

/** Nobody here is real: each is named after a sea creature. */
export const CAST = {
  marina: character('Marina Manta', 'lisbon', 'advanced', ['reef', 'big_animals', 'photography'], 'manta', 'Diver'),
  finn: character('Finn Goby', 'cascais', 'beginner', ['reef'], 'butterflyfish', 'New diver'),
  olivia: character('Olívia Octopus', 'sesimbra', 'pro', ['wreck', 'reef', 'conservation'], 'diver', 'Shop owner'),
  sam: character('Sam Seahorse', 'sesimbra', 'pro', ['macro', 'night', 'reef'], 'school', 'Shop staff'),
  morgan: character('Morgan Moray', 'oban', 'advanced', ['cold_water', 'wreck'], 'shark', 'Moderator'),
  tarek: character('Tarek Trevally', 'dahab', 'pro', ['deep', 'technical', 'drift'], 'school'),
  wayan: character('Wayan Wrasse', 'denpasar', 'pro', ['drift', 'macro', 'big_animals'], 'turtle'),
  kelly: character('Kelly Kelpfish', 'monterey', 'intermediate', ['cold_water', 'photography'], 'diver'),
  nami: character('Nami Nudibranch', 'naha', 'advanced', ['macro', 'photography', 'night'], 'butterflyfish'),
  bruno: character('Bruno Barracuda', 'lisbon', 'intermediate', ['wreck', 'reef', 'deep'], 'shark'),
  tess: character('Tess Turtle', 'cascais', 'advanced', ['reef', 'conservation', 'big_animals'], 'turtle'),
  remy: character('Remy Remora', 'lisbon', 'intermediate', ['drift', 'photography'], 'manta'),
};

export type CastName = keyof typeof CAST;

export const MODERATOR: CastName = 'morgan';

export const CAST_NAMES = Object.keys(CAST) as CastName[];

export function emailOf(name: CastName): string {
  return `${name}@demo.example`;
}

/** The accounts that the terminal and the sign-in screen offer. */
export const DEMO_ACCOUNTS = CAST_NAMES.flatMap((name) => {
  const { role, profile } = CAST[name];
  return role
    ? [{ email: emailOf(name), password: DEMO_PASSWORD, displayName: profile.displayName, description: role }]
    : [];
});
