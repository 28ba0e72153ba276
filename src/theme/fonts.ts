import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { FONT_FAMILIES } from './typography';

/** Imported by path: the packages' root modules would bundle every weight and icon set. */
export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  ...Ionicons.font,
};
