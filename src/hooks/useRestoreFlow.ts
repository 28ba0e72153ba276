import { useState } from 'react';
import { BackupError } from '../domain/backup/backupError';
import type { BackupSummary } from '../domain/backup/backupFormat';
import type { PickedFile } from '../services/fileTransfer';
import { restartApp } from '../stores/restartStore';
import { showToast } from '../stores/toastStore';
import { readBackup } from '../usecases/backup/readBackup';
import { restoreBackup } from '../usecases/backup/restoreBackup';
import { useCancellableTask } from './useCancellableTask';
import { useServices } from './useServices';

export type RestoreState =
  | { step: 'idle' }
  | { step: 'checked' | 'restoring'; file: PickedFile; summary: BackupSummary }
  | { step: 'failed'; error: unknown };

interface RestoreFlow {
  state: RestoreState;
  percentage: number | null;
  /** Picks a file and validates all of it, without changing any record. */
  chooseFile: () => Promise<void>;
  /** Restores the file that `chooseFile` validated. */
  restoreFile: () => Promise<void>;
  cancelTask: () => void;
}

export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const { percentage, runTask, cancelTask } = useCancellableTask();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  function showFailure(error: unknown): void {
    if (!(error instanceof BackupError)) console.error('Restore failed', error);
    setState({ step: 'failed', error });
  }

  async function chooseFile(): Promise<void> {
    const result = await runTask(async (onProgress) => {
      const file = await services.fileTransfer.pickFile();
      return file && { file, summary: await readBackup(file, onProgress) };
    });
    if (result.status === 'error') showFailure(result.error);
    if (result.status === 'success' && result.data) setState({ step: 'checked', ...result.data });
  }

  async function restoreFile(): Promise<void> {
    if (state.step !== 'checked') return;
    setState({ ...state, step: 'restoring' });
    const result = await runTask((onProgress) => restoreBackup(services, state.file, onProgress));
    if (result.status === 'error') return showFailure(result.error);
    if (result.status === 'cancelled') {
      setState(state);
      return showToast({ message: 'Restore cancelled. Nothing has changed.' });
    }
    services.haptics.playEffect('success');
    restartApp();
    showToast({ message: 'Your data is restored' });
  }

  return { state, percentage, chooseFile, restoreFile, cancelTask };
}
