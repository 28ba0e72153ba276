import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect, Haptics } from '../haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  playEffect: (effect) => {
    EFFECT_PLAYERS[effect]().catch((error: unknown) =>
      console.warn(`Haptic effect "${effect}" failed`, error),
    );
  },
};
