/** What `run.ts` passes to the default export of each `*.check.ts` module. */
export interface RecordingsContext {
  /** The absolute path of the recordings. The other members take paths relative to it. */
  directory: string;
  /** Lists the files below `subdirectory` recursively, sorted. */
  listFiles: (subdirectory: string) => string[];
  /** Reads a UTF-8 file, and decompresses it when its name ends in `.gz`. */
  readText: (path: string) => string;
  readJson: (path: string) => unknown;
  /** Prints a figure that has no threshold. */
  reportFigure: (name: string, value: string | number) => void;
  /** Prints a figure, and fails the run unless `isPassed`. */
  reportCheck: (name: string, isPassed: boolean, value: string | number) => void;
  /** Prints `count` of `totalCount`, and fails the run below `minimumShare` (0 to 1) or with no input. */
  reportShare: (name: string, count: number, totalCount: number, minimumShare: number) => void;
}

export type RecordingsCheck = (context: RecordingsContext) => void | Promise<void>;
