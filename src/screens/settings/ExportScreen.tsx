import type { ReactNode } from 'react';
import { FileCard } from '../../components/settings/FileCard';
import { Footnote } from '../../components/settings/Footnote';
import { PageIntro } from '../../components/ui/PageIntro';
import { StoredRecordsCard } from '../../components/settings/RecordCountsCard';
import { TaskProgressCard } from '../../components/settings/TaskProgressCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { BackupError } from '../../domain/backup/backupError';
import { MAX_BACKUP_GB } from '../../domain/backup/fileSize';
import { useHasUnsavedActivity } from '../../hooks/backup';
import { useExportFlow, type ExportState } from '../../hooks/useExportFlow';

function ExportIntro({ state }: { state: ExportState }): ReactNode {
  if (state.step === 'failed') {
    const message =
      state.error instanceof BackupError
        ? `Your records need more than the ${MAX_BACKUP_GB} GB that an export can hold.`
        : 'Your records are safe. Check that your phone has free storage, then try again.';
    return (
      <PageIntro
        icon="alert-circle"
        tone="warning"
        title="The export didn’t finish"
        message={message}
      />
    );
  }
  return state.step === 'ready' ? (
    <PageIntro
      icon="checkmark-circle"
      tone="success"
      title="Your export is ready"
      message="Keep a copy off this phone."
    />
  ) : (
    <PageIntro
      icon="share-outline"
      title="Everything in one file"
      message="An export is your backup, and the way to move to a new phone."
    />
  );
}

export function ExportScreen(): ReactNode {
  const hasUnsavedActivity = useHasUnsavedActivity();
  const { state, percentage, startExport, cancelExport, shareFile } = useExportFlow();

  function renderFooter(): ReactNode {
    if (percentage !== null) {
      return <TaskProgressCard label="Exporting" percentage={percentage} onCancel={cancelExport} />;
    }
    return state.step === 'ready' ? (
      <Button label="Share again" icon="share-outline" onPress={() => shareFile(state.file)} />
    ) : (
      <Button label="Export and share" icon="share-outline" onPress={startExport} />
    );
  }

  return (
    <Screen title="Export data" footer={renderFooter()}>
      <ExportIntro state={state} />
      {state.step === 'ready' && <FileCard file={state.file} />}
      <StoredRecordsCard />
      {hasUnsavedActivity && (
        <Banner icon="walk" title="Your current run or walk is left out until you save it" />
      )}
      <Footnote>
        The file isn’t locked with a password, so keep it somewhere that only you can reach.
      </Footnote>
    </Screen>
  );
}
