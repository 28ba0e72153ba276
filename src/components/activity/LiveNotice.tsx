import type { ReactNode } from 'react';
import type { Recording } from '../../domain/tracking/recording';
import { useLocationAccess } from '../../hooks/locationAccess';
import { useStackNavigation } from '../../navigation/stack';
import { Banner } from '../ui/Banner';
import { LOCATION_ACCESS_GUIDES } from './locationAccessGuides';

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
        message={
          state === 'recording'
            ? 'Oatmile closed, but your time kept running.'
            : 'Oatmile closed. Your route is safe.'
        }
      />
    );
  }
  if (access === 'granted' || state !== 'recording') return null;
  return (
    <Banner
      tone="warning"
      icon="location"
      title={LOCATION_ACCESS_GUIDES[access === 'undetermined' ? 'denied' : access].title}
      message="Your route isn’t being measured."
      onPress={() => navigation.replace('LocationAccess', { type })}
    />
  );
}
