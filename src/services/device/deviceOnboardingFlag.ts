import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OnboardingFlag } from '../onboardingFlag';

const STORAGE_KEY = 'isOnboardingComplete';

export const deviceOnboardingFlag: OnboardingFlag = {
  readValue: async () => (await AsyncStorage.getItem(STORAGE_KEY)) !== null,
  writeValue: (isComplete) =>
    isComplete ? AsyncStorage.setItem(STORAGE_KEY, 'true') : AsyncStorage.removeItem(STORAGE_KEY),
};
