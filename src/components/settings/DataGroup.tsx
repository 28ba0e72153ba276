import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { useLastExportText } from './useLastExportText';

export function DataGroup(): ReactNode {
  const navigation = useStackNavigation();
  const lastExportText = useLastExportText();
  return (
    <SettingsGroup title="Your data">
      <SettingsRow
        icon="restaurant-outline"
        title="Your foods"
        onPress={() => navigation.navigate('OwnFoods')}
      />
      <SettingsRow
        icon="document-text-outline"
        title="Import weights"
        subtitle="From another app or a spreadsheet"
        onPress={() => navigation.navigate('WeightImport')}
      />
      <SettingsRow
        icon="share-outline"
        title="Export data"
        subtitle={lastExportText}
        onPress={() => navigation.navigate('Export')}
      />
      <SettingsRow
        icon="download-outline"
        title="Restore from an export"
        onPress={() => navigation.navigate('Restore')}
      />
    </SettingsGroup>
  );
}
