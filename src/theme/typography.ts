import type { TextStyle } from 'react-native';

/** One family per weight: Android does not apply `fontWeight` to a font loaded at run time. */
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { medium, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  readout: { fontFamily: bold, fontSize: 72, lineHeight: 84, letterSpacing: -3 },
  display: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.6 },
  title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  figure: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  heading: { fontFamily: semiBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.3 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  footnote: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

/** Body text follows the system size to 200 %. Large styles grow less, as system titles do. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  readout: 1,
  display: 1.2,
  title: 1.4,
  figure: 1.5,
  heading: 1.8,
  button: 2,
  bodyStrong: 2,
  body: 2,
  captionStrong: 2,
  caption: 2,
  footnote: 2,
  tabLabel: 1,
};
