import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Creates one style sheet per color scheme, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
