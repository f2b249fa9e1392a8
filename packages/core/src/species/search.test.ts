import { expect, test } from 'vitest';
import { STARTER_SPECIES } from '../starter-species/index.ts';
import { searchSpecies } from './search.ts';

const found = (text, limit?) => searchSpecies(STARTER_SPECIES, text, limit).map((species) => species.canonicalName);

test('finds a species by its common, scientific or other name', () => {
  expect(found('reef manta')).toEqual(['Mobula alfredi']);
  expect(found('mob bir')).toEqual(['Mobula birostris']);
  expect(found('maori')).toEqual(['Cheilinus undulatus']);
});

test('ignores case, accents and apostrophes', () => {
  expect(found('NAPOLÉON')).toEqual(['Cheilinus undulatus']);
  expect(found('lions mane')).toEqual(found('Lion’s mane'));
  expect(found('lions mane')).toEqual(['Cyanea capillata']);
});

test('puts an exact name before whole words, and those before parts of words', () => {
  expect(found('nurse shark')[0]).toBe('Ginglymostoma cirratum');
  const rays = found('ray');
  expect(rays.indexOf('Mobula birostris')).toBeLessThan(rays.indexOf('Hypanus americanus'));
});

test('finds nothing for a blank or an unknown name, and keeps to the limit', () => {
  expect(found(' ?')).toEqual([]);
  expect(found('kraken')).toEqual([]);
  expect(found('shark', 3)).toHaveLength(3);
});
