export interface Sample {
  tSec: number;
  depthM: number;
  /** Null where the sample has no reading. */
  tempC: number | null;
  /** By the index of the dive's tank. Absent where the sample has no reading at all. */
  pressuresBar?: (number | null)[];
}
