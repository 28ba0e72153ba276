import type { ReactNode } from 'react';
import { PageIntro } from '../../components/ui/PageIntro';
import { StoredRecordsCard } from '../../components/settings/RecordCountsCard';
import { useLastExportText } from '../../components/settings/useLastExportText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useDeleteAllData } from '../../hooks/useDeleteAllData';
import type { ScreenProps } from '../../navigation/routeParams';
import { requestConfirmation } from '../../stores/confirmationStore';

const FINAL_CONFIRMATION = {
  title: 'Delete everything for good?',
  message: 'You can’t undo this. Only an export can bring your records back.',
  confirmLabel: 'Delete everything',
  cancelLabel: 'Keep my data',
  isDestructive: true,
};

/** The first of two confirmations. */
export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>): ReactNode {
  const lastExportText = useLastExportText();
  const { isDeleting, deleteData } = useDeleteAllData();

  async function confirmDeletion(): Promise<void> {
    if (await requestConfirmation(FINAL_CONFIRMATION)) await deleteData();
  }

  const footer = (
    <>
      <Button
        label="Export first"
        icon="share-outline"
        isDisabled={isDeleting}
        onPress={() => navigation.navigate('Export')}
      />
      <Button
        label="Yes, delete all data"
        variant="destructive"
        isLoading={isDeleting}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen title={null} footer={footer}>
      <PageIntro
        icon="trash"
        tone="error"
        title="Delete all data?"
        message="This erases all your records from this phone, and stops reminders and any recording."
      />
      <Banner icon="time-outline" title={lastExportText} message="There is no cloud backup." />
      <StoredRecordsCard />
    </Screen>
  );
}
