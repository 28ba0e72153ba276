import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { CachedFile } from '../services/fileTransfer';
import { showToast } from '../stores/toastStore';
import { exportBackup, shareBackup } from '../usecases/backup/exportBackup';
import { refreshResources } from './queryClient';
import { useCancellableTask } from './useCancellableTask';
import { useServices } from './useServices';

export type ExportState =
  { step: 'idle' } | { step: 'ready'; file: CachedFile } | { step: 'failed'; error: unknown };

interface ExportFlow {
  state: ExportState;
  percentage: number | null;
  startExport: () => Promise<void>;
  cancelExport: () => void;
  shareFile: (file: CachedFile) => Promise<void>;
}

export function useExportFlow(): ExportFlow {
  const services = useServices();
  const queryClient = useQueryClient();
  const { percentage, runTask, cancelTask } = useCancellableTask();
  const [state, setState] = useState<ExportState>({ step: 'idle' });

  async function shareFile(file: CachedFile): Promise<void> {
    try {
      await shareBackup(services, file);
      await refreshResources(queryClient, ['backup']);
    } catch (error) {
      console.error(`Sharing ${file.name} failed`, error);
      showToast({ message: 'That didn’t share. Please try again.' });
    }
  }

  async function startExport(): Promise<void> {
    setState({ step: 'idle' });
    const result = await runTask((onProgress) => exportBackup(services, onProgress));
    if (result.status === 'cancelled') return showToast({ message: 'Export cancelled' });
    if (result.status === 'error') {
      console.error('Export failed', result.error);
      return setState({ step: 'failed', error: result.error });
    }
    services.haptics.playEffect('success');
    setState({ step: 'ready', file: result.data });
    await shareFile(result.data);
  }

  return { state, percentage, startExport, cancelExport: cancelTask, shareFile };
}
