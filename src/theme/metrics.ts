import type {TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {control: 10, card: 15, sheet: 24, round: 999};

export const sizes = {
  touchTarget: 44,
  control: 50,
  row: 54,
  tabBar: 66,
  iconSmall: 16,
  icon: 22,
  iconLarge: 56,
};

export const typography = {
  display: {fontSize: 36, lineHeight: 42, fontWeight: '700'},
  title: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  section: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  secondaryStrong: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  secondary: {fontSize: 15, lineHeight: 21},
  chip: {fontSize: 14, lineHeight: 18, fontWeight: '500'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18},
  pill: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  raised: {boxShadow: '0 2px 8px rgba(16, 28, 51, 0.10)'},
  floating: {boxShadow: '0 4px 14px rgba(16, 28, 51, 0.24)'},
};
