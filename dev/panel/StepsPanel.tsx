import type { ReactNode } from 'react';
import { Button } from '../../src/components/ui/Button';
import { usePolledValue } from '../../src/hooks/usePolledValue';
import type { StepAccess } from '../../src/services/stepCounter';
import type { FakeServices } from '../fakes/createFakeServices';
import { PanelChoices, PanelSection } from './PanelSection';

const ACCESS_STATES: readonly StepAccess[] = [
  'history',
  'live',
  'undetermined',
  'denied',
  'unavailable',
];

export function StepsPanel({ services }: { services: FakeServices }): ReactNode {
  const { stepCounter, operatingSystem } = services;
  const access = usePolledValue(() => stepCounter.access);

  function changeAccess(nextAccess: StepAccess): void {
    stepCounter.setAccess(nextAccess);
    operatingSystem.emitForeground();
  }

  return (
    <PanelSection title="Step source and permission">
      <PanelChoices options={ACCESS_STATES} value={access} onChange={changeAccess} />
      {access === 'live' && (
        <Button
          label="Take 100 steps"
          size="small"
          variant="tonal"
          onPress={() => stepCounter.emitSteps(100)}
        />
      )}
    </PanelSection>
  );
}
