import { useState } from 'react';
import { restartApp } from '../stores/restartStore';
import { showToast } from '../stores/toastStore';
import { deleteAllData } from '../usecases/backup/deleteAllData';
import { useServices } from './useServices';

const CLEANUP_FAILURE_MESSAGE =
  'Your records are deleted, but traces may remain. Reinstalling Oatmile removes them.';

/** On success the app returns to onboarding. */
export function useDeleteAllData(): { isDeleting: boolean; deleteData: () => Promise<void> } {
  const services = useServices();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteData(): Promise<void> {
    setIsDeleting(true);
    try {
      const { cleanupErrors } = await deleteAllData(services);
      restartApp();
      if (cleanupErrors.length === 0) return showToast({ message: 'All your data is deleted' });
      console.error('Cleanup after deleting all records failed', ...cleanupErrors);
      showToast({ message: CLEANUP_FAILURE_MESSAGE });
    } catch (error) {
      console.error('Deleting all records failed', error);
      setIsDeleting(false);
      showToast({ message: 'That didn’t work, and nothing was deleted. Please try again.' });
    }
  }

  return { isDeleting, deleteData };
}
