import type { ReactNode } from 'react';
import { MAX_BACKUP_GB } from '../../domain/backup/fileSize';
import { useFormatter } from '../../hooks/useFormatter';
import type { RestoreState } from '../../hooks/useRestoreFlow';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/ListCard';
import { FileCard } from './FileCard';
import { PageIntro } from '../ui/PageIntro';
import { RecordCountsCard } from './RecordCountsCard';
import { describeRestoreError } from './restoreErrorTexts';
import { SettingsRow } from './SettingsRow';

const SUMMARY_INTROS = {
  checked: { icon: 'checkmark-circle', tone: 'success', title: 'Ready to restore' },
  restoring: { icon: 'download-outline', tone: 'neutral', title: 'Bringing it all back' },
} as const;

export function RestoreSteps(): ReactNode {
  return (
    <ListCard>
      <SettingsRow
        icon="share-outline"
        title="Export on your old phone"
        subtitle="Open Settings there, then Export data"
      />
      <SettingsRow
        icon="paper-plane-outline"
        title="Send the file to this one"
        subtitle="A cloud drive or an email will do"
      />
      <SettingsRow
        icon="folder-open-outline"
        title="Choose it here"
        subtitle={`You see what it holds before anything changes. Files can be up to ${MAX_BACKUP_GB} GB`}
      />
    </ListCard>
  );
}

export function RestoreContent({ state }: { state: RestoreState }): ReactNode {
  const { formatDate } = useFormatter();
  if (state.step === 'idle') {
    return (
      <>
        <PageIntro
          icon="download-outline"
          title="Bring your data back"
          message="Pick up where you left off, with a file exported from Oatmile."
        />
        <RestoreSteps />
      </>
    );
  }
  if (state.step === 'failed') {
    return (
      <>
        <PageIntro icon="alert-circle" tone="warning" {...describeRestoreError(state.error)} />
        <Banner icon="shield-checkmark-outline" title="Nothing on this phone has changed" />
        <RestoreSteps />
      </>
    );
  }
  return (
    <>
      <PageIntro
        {...SUMMARY_INTROS[state.step]}
        message={`Exported on ${formatDate(state.summary.exportDate, 'dayMonthYear')}`}
      />
      <FileCard file={state.file} />
      <RecordCountsCard counts={state.summary.recordCounts} />
    </>
  );
}
