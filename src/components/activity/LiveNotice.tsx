import type { ReactNode } from 'react';
import type { Recording } from '../../domain/tracking/recording';
import { useLocationAccess } from '../../hooks/locationAccess';
import { useStackNavigation } from '../../navigation/stack';
import { Banner } from '../ui/Banner';

interface LiveNoticeProps {
  recording: Recording;
  isRecovered: boolean;
}

/** The prompt after a relaunch, or a warning when location access is lost during a recording. */
export function LiveNotice({
  recording: { type, state },
  isRecovered,
}: LiveNoticeProps): ReactNode {
  const navigation = useStackNavigation();
  const { data: access = 'granted' } = useLocationAccess();
  if (isRecovered) {
    return (
      <Banner
        tone="success"
        icon="shield-checkmark"
        title={`Resume or finish your ${type}?`}
        message="Oatmile closed. Your route is safe."
      />
    );
  }
  if (access === 'granted' || state !== 'recording') return null;
  return (
    <Banner
      tone="warning"
      icon="location"
      title="Precise location is off"
      message="Turn it on to keep measuring your route."
      onPress={() => navigation.replace('LocationAccess', { type })}
    />
  );
}
