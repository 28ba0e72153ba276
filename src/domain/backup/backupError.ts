export type BackupErrorReason =
  | 'tooLarge'
  | 'foreign'
  | 'newerVersion'
  | 'truncated'
  | 'malformed'
  | 'invalid'
  | 'activeRecording';

export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** For `invalid`, the path of the value in the file, such as `diaryEntries[12].kcal`. */
  readonly path: string | undefined;

  constructor(reason: BackupErrorReason, message: string, path?: string) {
    super(path === undefined ? message : `${path}: ${message}`);
    this.name = 'BackupError';
    this.reason = reason;
    this.path = path;
  }
}
