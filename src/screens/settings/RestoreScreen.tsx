import type { ReactNode } from 'react';
import { PageIntro } from '../../components/ui/PageIntro';
import { RestoreContent, RestoreSteps } from '../../components/settings/RestoreContent';
import { ACTIVE_RECORDING_TEXT } from '../../components/settings/restoreErrorTexts';
import { TaskProgressCard } from '../../components/settings/TaskProgressCard';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useHasUnsavedActivity } from '../../hooks/backup';
import { useProfileQuery } from '../../hooks/profile';
import { useRestoreFlow } from '../../hooks/useRestoreFlow';
import type { ScreenProps } from '../../navigation/routeParams';
import { requestConfirmation } from '../../stores/confirmationStore';

const REPLACE_CONFIRMATION = {
  title: 'Replace your data?',
  message: 'Everything in Oatmile on this phone is replaced with this export. You can’t undo this.',
  confirmLabel: 'Replace my data',
  isDestructive: true,
};

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const hasProfile = useProfileQuery().data !== null;
  const hasUnsavedActivity = useHasUnsavedActivity();
  const { state, percentage, chooseFile, restoreFile, cancelTask } = useRestoreFlow();

  async function confirmRestore(): Promise<void> {
    if (!hasProfile || (await requestConfirmation(REPLACE_CONFIRMATION))) await restoreFile();
  }

  function renderFooter(): ReactNode {
    if (percentage !== null) {
      const label = state.step === 'restoring' ? 'Restoring your data' : 'Checking the file';
      return <TaskProgressCard label={label} percentage={percentage} onCancel={cancelTask} />;
    }
    if (state.step !== 'checked') {
      return <Button label="Choose a file" icon="folder-open-outline" onPress={chooseFile} />;
    }
    return (
      <>
        <Button label="Restore this export" onPress={confirmRestore} />
        <Button label="Choose another file" variant="plain" size="small" onPress={chooseFile} />
      </>
    );
  }

  if (hasUnsavedActivity) {
    const openActivityTab = (): void => navigation.popTo('Tabs', { screen: 'Activity' });
    return (
      <Screen title="Restore" footer={<Button label="Go to Activity" onPress={openActivityTab} />}>
        <PageIntro icon="walk" tone="warning" {...ACTIVE_RECORDING_TEXT} />
        <RestoreSteps />
      </Screen>
    );
  }
  return (
    <Screen title="Restore" footer={renderFooter()}>
      <RestoreContent state={state} />
    </Screen>
  );
}
