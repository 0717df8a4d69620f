import type { Context } from '../context.js';
import type { ProgressListener } from '../modules/feeds/openSource.js';

/** What the entry point hands to every command. */
export interface CommandEnvironment {
  /** Runs `operation` with a connected database. `--help` therefore needs no settings. */
  withContext: (operation: (context: Context) => Promise<void>) => Promise<void>;
  /** Runs `operation` while its progress is shown. */
  withProgress: <Result>(
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result>;
  printLine: (line: string) => void;
  /** The base of relative file paths. */
  workingDirectory: string;
}
