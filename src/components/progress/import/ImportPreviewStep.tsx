import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileFormat } from '../../../domain/weightImport/fileFormat';
import {
  createImportPlan,
  selectImportReadings,
  type ImportPlan,
  type ImportSelection,
} from '../../../domain/weightImport/importPlan';
import { resolveRows } from '../../../domain/weightImport/resolveRows';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import { useChangeWeights, useWeightSeries } from '../../../hooks/weights';
import { SPACING } from '../../../theme/metrics';
import type { WeightFile } from '../../../usecases/weight/pickWeightFile';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ImportRowList } from './ImportRowList';
import { ImportSummary } from './ImportSummary';
import { IMPORT_TITLE } from './importText';

const PREVIEW_SKELETON_HEIGHT = 420;

interface ImportPreviewStepProps {
  file: WeightFile;
  format: FileFormat;
  onImported: (selection: ImportSelection) => void;
  onRestart: () => void;
}

export function ImportPreviewStep(props: ImportPreviewStepProps): ReactNode {
  const { file, format, onImported, onRestart } = props;
  const today = useToday();
  const { haptics } = useServices();
  const { unit, formatReadingCount } = useWeightFormatter();
  const changeWeights = useChangeWeights();
  const [shouldReplace, setShouldReplace] = useState(false);
  const [{ readings, skippedRows }] = useState(() => resolveRows(file.rows, format, today));
  const storedQuery = useWeightSeries({ startDate: readings[0]?.date ?? today, endDate: today });
  // The write refreshes `storedQuery`, so the confirmed plan stays on screen until it finishes.
  const [confirmedPlan, setConfirmedPlan] = useState<ImportPlan | null>(null);
  const plan = confirmedPlan ?? createImportPlan(readings, storedQuery.data?.entries ?? [], unit);
  const selection = selectImportReadings(plan, shouldReplace);

  async function importSelection(confirmedSelection: ImportSelection): Promise<void> {
    setConfirmedPlan(plan);
    const result = await changeWeights({ savedReadings: confirmedSelection.readings });
    if (!result.isSuccess) return setConfirmedPlan(null);
    haptics.playEffect('success');
    onImported(confirmedSelection);
  }

  const footerButton = selection ? (
    <Button
      label={`Import ${formatReadingCount(selection.readings.length)}`}
      isLoading={confirmedPlan !== null}
      onPress={() => importSelection(selection)}
    />
  ) : (
    <Button label="Choose another file" onPress={onRestart} />
  );

  return (
    <Screen
      title={IMPORT_TITLE}
      isScrollable={false}
      footer={storedQuery.isSuccess && footerButton}
    >
      <View style={styles.body}>
        <QueryView query={storedQuery} skeletonHeight={PREVIEW_SKELETON_HEIGHT}>
          {() => (
            <ImportRowList plan={plan} skippedRows={skippedRows} shouldReplace={shouldReplace}>
              <ImportSummary
                fileName={file.name}
                readings={readings}
                plan={plan}
                shouldReplace={shouldReplace}
                onChangeShouldReplace={setShouldReplace}
                onRestart={onRestart}
              />
            </ImportRowList>
          )}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SPACING.screen },
});
