import { AppState, Linking } from 'react-native';
import type { OperatingSystem } from '../operatingSystem';

export const deviceOperatingSystem: OperatingSystem = {
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
