import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { type Colors, darkColors, lightColors } from './colors';

// Not `useColorScheme`: in a browser it reads the media query on every render, and Chromium drops
// the change event when such a read comes between the change and the next frame.
const useAppearanceStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearanceStore.setState({ colorScheme }));

export function useColors(): Colors {
  return useAppearanceStore().colorScheme === 'dark' ? darkColors : lightColors;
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
