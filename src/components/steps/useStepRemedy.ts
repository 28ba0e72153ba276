import { useStepStatus } from '../../hooks/steps';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';

export const LIVE_STEPS_TITLE = 'Steps while Oatmile is open';
const UNAVAILABLE_TITLE = 'Step counting not available';

export interface StepRemedy {
  title: string;
  message: string;
  /** True when no source at all can be read. */
  isBlocking: boolean;
  action: { label: string; onPress: () => Promise<void> } | null;
}

/** Returns what the user can do to get whole days of steps; null when nothing is needed. */
export function useStepRemedy(): StepRemedy | null {
  const { stepCounter, operatingSystem } = useServices();
  const { data: status, refetch: refetchStatus } = useStepStatus();
  const { setUpHealthConnect } = stepCounter;

  function createAction(label: string, operation: () => Promise<void>): StepRemedy['action'] {
    async function runAction(): Promise<void> {
      try {
        await operation();
      } catch (error) {
        console.error(`Step action "${label}" failed`, error);
        showToast({ message: 'That didn’t open. Please try again.' });
      }
      await refetchStatus();
    }
    return { label, onPress: runAction };
  }

  const healthConnectAction =
    setUpHealthConnect && createAction('Set up Health Connect', setUpHealthConnect);
  switch (status?.access) {
    case 'undetermined':
      return {
        title: 'See how much you move',
        message: 'Oatmile can read your phone’s step counter. The counts stay on your phone.',
        isBlocking: true,
        action: createAction('Count steps', () => stepCounter.requestPermission()),
      };
    case 'denied':
      return {
        title: UNAVAILABLE_TITLE,
        message: 'Allow Oatmile to use motion and physical activity in your phone’s settings.',
        isBlocking: true,
        action: createAction('Allow access', () => operatingSystem.openSettings()),
      };
    case 'unavailable':
      return {
        title: UNAVAILABLE_TITLE,
        message: healthConnectAction
          ? 'This phone has no step counter, but a watch can share its steps through Health Connect.'
          : 'This phone has no step counter. You can still record runs and walks.',
        isBlocking: true,
        action: healthConnectAction,
      };
    case 'live':
      return {
        title: 'Count your whole day',
        message:
          'Let Oatmile read steps from Health Connect, and check that your phone or a fitness app saves them there.',
        isBlocking: false,
        action: healthConnectAction,
      };
    default:
      return null;
  }
}
