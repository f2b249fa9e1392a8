export interface Outcome {
  /** The file or case that was checked. */
  name: string;
  /** Empty if it matched. */
  faults: string[];
}

/** The default export of a `*.check.ts` file. It yields nothing if the folder holds none of its kind of file. */
export type Check = (folder: string) => AsyncIterable<Outcome>;
