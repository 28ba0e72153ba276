import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../src/components/ui/Text';
import type { FakeServices } from '../fakes/createFakeServices';
import { getActiveScenarioName, loadScenario } from '../previewSession';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { PanelChoices, PanelSection } from './PanelSection';
import { ReminderPanel } from './ReminderPanel';
import { StepsPanel } from './StepsPanel';
import { TrackingPanel } from './TrackingPanel';

export function ControlPanel({ services }: { services: FakeServices }): ReactNode {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="heading">Preview controls</Text>
      <PanelSection title="Scenario (replaces the stored data)">
        <PanelChoices
          options={SCENARIO_NAMES}
          value={getActiveScenarioName()}
          onChange={loadScenario}
        />
      </PanelSection>
      <TrackingPanel services={services} />
      <StepsPanel services={services} />
      <ReminderPanel services={services} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 320, maxHeight: '96%' },
  content: { gap: 10 },
});
