import { BackupError } from '../../domain/backup/backupError';
import { MAX_BACKUP_GB } from '../../domain/backup/fileSize';

interface ErrorText {
  title: string;
  message: string;
}

export const ACTIVE_RECORDING_TEXT: ErrorText = {
  title: 'Finish your run or walk first',
  message: 'You can restore once you have saved or discarded it.',
};

export function describeRestoreError(error: unknown): ErrorText {
  if (!(error instanceof BackupError)) {
    return {
      title: 'That didn’t work',
      message: 'Check that the file is downloaded and your phone has free storage, then try again.',
    };
  }
  switch (error.reason) {
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `Oatmile can restore files of up to ${MAX_BACKUP_GB} GB.`,
      };
    case 'foreign':
      return {
        title: 'This isn’t an Oatmile export',
        message: 'Look for a file whose name starts with “oatmile” and ends in “.json”.',
      };
    case 'newerVersion':
      return {
        title: 'This export needs a newer Oatmile',
        message: 'Update the app, then choose the file again.',
      };
    case 'truncated':
      return {
        title: 'This file is incomplete',
        message: 'It stops part of the way through. Download or copy it again.',
      };
    case 'malformed':
      return {
        title: 'This file is damaged',
        message: 'Part of it can’t be read. Try another copy, or export again.',
      };
    case 'invalid':
      return {
        title: 'Something in this file isn’t right',
        message: `A value is missing, repeated or out of range at “${error.path}”.`,
      };
    case 'activeRecording':
      return ACTIVE_RECORDING_TEXT;
  }
}
