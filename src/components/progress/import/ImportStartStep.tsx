import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FileRefusal } from '../../../domain/weightImport/fileRefusal';
import { useServices } from '../../../hooks/useServices';
import { pickWeightFile, type WeightFile } from '../../../usecases/weight/pickWeightFile';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { IconTile } from '../../ui/Tile';
import { ImportIllustration } from './ImportIllustration';
import { formatRefusal, IMPORT_TITLE } from './importText';

const INSTRUCTIONS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'share-outline',
    title: 'Export from your old app',
    subtitle: 'Look for Export or CSV in its settings',
  },
  {
    icon: 'document-text-outline',
    title: 'Choose the file here',
    subtitle: 'It needs a date and a weight column',
  },
  {
    icon: 'checkmark-done-outline',
    title: 'Check, then import',
    subtitle: 'Nothing changes until you say so',
  },
];

export function ImportStartStep(props: { onFileRead: (file: WeightFile) => void }): ReactNode {
  const { fileTransfer } = useServices();
  const [isReading, setIsReading] = useState(false);
  const [refusal, setRefusal] = useState<FileRefusal | null>(null);

  async function chooseFile(): Promise<void> {
    setRefusal(null);
    setIsReading(true);
    const result = await pickWeightFile(fileTransfer);
    setIsReading(false);
    if (result === null) return;
    if ('refusal' in result) setRefusal(result.refusal);
    else props.onFileRead(result);
  }

  return (
    <Screen
      title={IMPORT_TITLE}
      footer={<Button label="Choose a CSV file" isLoading={isReading} onPress={chooseFile} />}
    >
      {refusal && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title="That file can’t be imported"
          message={formatRefusal(refusal)}
        />
      )}
      <Card variant="main" style={styles.introduction}>
        <ImportIllustration />
        <Text variant="figure" align="center">
          Bring your history
        </Text>
        <Text color="onSurfaceVariant" align="center">
          Add past weigh-ins from a smart scale, another app or your own spreadsheet. The file stays
          on your phone.
        </Text>
      </Card>
      <SectionHeader title="How it works" />
      <ListCard>
        {INSTRUCTIONS.map(({ icon, ...texts }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} size={40} />} {...texts} />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6 },
});
