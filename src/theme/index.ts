import {StyleSheet} from 'react-native';

import {useTheme} from '../contexts/ThemeContext';
import {darkTheme, lightTheme, type Theme} from './theme';

export {useTheme};
export {type ColorName, type Tone, tones} from './colors';
export {radii, sizes, spacing, type TextVariant} from './metrics';
export type {Theme};

/** Builds a style sheet once per theme, and returns the hook that selects it. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
