import { useState, type ReactNode } from 'react';
import { ImportFormatStep } from '../../components/progress/import/ImportFormatStep';
import { ImportPreviewStep } from '../../components/progress/import/ImportPreviewStep';
import { ImportResultStep } from '../../components/progress/import/ImportResultStep';
import { ImportStartStep } from '../../components/progress/import/ImportStartStep';
import type { ImportSelection } from '../../domain/weightImport/importPlan';
import type { WeightFile } from '../../usecases/weight/pickWeightFile';

/** Choose a file, answer any question about its format, preview it, and see the result. */
export function WeightImportScreen(): ReactNode {
  const [file, setFile] = useState<WeightFile | null>(null);
  const [importedSelection, setImportedSelection] = useState<ImportSelection | null>(null);

  function restartImport(): void {
    setFile(null);
    setImportedSelection(null);
  }

  if (file === null) return <ImportStartStep onFileRead={setFile} />;
  if (importedSelection !== null) {
    return <ImportResultStep selection={importedSelection} onUndone={restartImport} />;
  }
  return (
    <ImportFormatStep rows={file.rows}>
      {(format) => (
        <ImportPreviewStep
          file={file}
          format={format}
          onImported={setImportedSelection}
          onRestart={restartImport}
        />
      )}
    </ImportFormatStep>
  );
}
