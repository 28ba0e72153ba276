import type { LocationAccess } from '../../services/locationTracker';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

interface AccessGuide {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export const LOCATION_ACCESS_GUIDES: Record<LocationAccess, AccessGuide> = {
  undetermined: {
    icon: 'navigate',
    tone: 'success',
    title: 'Map your route',
    message: 'Oatmile needs your precise location to measure your distance and pace.',
  },
  denied: {
    icon: 'location-outline',
    tone: 'warning',
    title: 'Location access is off',
    message:
      'Oatmile can’t measure a route without it. In settings, allow location while using the app.',
  },
  approximate: {
    icon: 'locate-outline',
    tone: 'warning',
    title: 'Precise location is off',
    message:
      'An approximate location is too rough to measure a route. In settings, turn on precise location for Oatmile.',
  },
  servicesOff: {
    icon: 'compass-outline',
    tone: 'warning',
    title: 'Location services are off',
    message:
      'Location is off for your whole phone. Turn it on in your phone’s location or privacy settings, then come back.',
  },
  granted: {
    icon: 'checkmark',
    tone: 'success',
    title: 'You’re all set',
    message: 'Location is on. Start whenever you’re ready.',
  },
};
