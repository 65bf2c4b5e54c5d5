import {darkColors, lightColors} from './colors';
import {radii, shadows, sizes, spacing, typography} from './metrics';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
};
