import { StyleSheet, useColorScheme } from 'react-native';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

export function useActiveColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useActiveColorScheme()];
}

/** Builds the light and dark style sheets once, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(createStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useActiveColorScheme()];
  };
}
