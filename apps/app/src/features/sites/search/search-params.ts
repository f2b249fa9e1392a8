import { DIFFICULTIES, type Difficulty } from '@scuba-social/core/sites';

/** A search as its URL holds it. */
export type SearchParams = {
  q?: string | undefined;
  /** `me`, `home`, `anywhere`, or the name of a region. */
  near?: string | undefined;
  radiusKm?: string | undefined;
  minDepthM?: string | undefined;
  maxDepthM?: string | undefined;
  /** Separated by commas. */
  difficulty?: string | undefined;
  /** A canonical name, or else words that stand for every species that they find. */
  species?: string | undefined;
  unknown?: string | undefined;
  only?: string | undefined;
};

export const NO_FILTERS = {
  radiusKm: undefined,
  minDepthM: undefined,
  maxDepthM: undefined,
  difficulty: undefined,
  species: undefined,
  unknown: undefined,
  only: undefined,
} satisfies SearchParams;

export function numberParam(param: string | undefined): number | undefined {
  return param && Number(param) >= 0 ? Number(param) : undefined;
}

export function difficultiesParam(param: string | undefined): Difficulty[] {
  return DIFFICULTIES.filter((difficulty) => param?.split(',').includes(difficulty));
}
