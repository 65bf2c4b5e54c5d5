const sharedColors = {
  accent: '#FF8C00',
  onAccent: '#101C33',
  star: '#F0A500',
  brand: '#133E87',
  brandTint: '#B1F0F7',
  white: '#FFFFFF',
  locationDot: '#0A7AFF',
  backdrop: '#050B16',
};

export const lightColors = {
  ...sharedColors,
  gradientStart: '#FFFFFF',
  gradientEnd: '#B1F0F7',
  primary: '#133E87',
  onPrimary: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceTint: '#EAF8FF',
  text: '#101C33',
  textMuted: '#4A5B70',
  tabBar: '#A1C6D0',
  segmentTrack: '#B8E0E7',
  divider: '#D5E4EC',
  outline: '#74879C',
  success: '#1B6E35',
  successBackground: '#E1F5E6',
  warning: '#7A4A00',
  warningBackground: '#FFF1D6',
  error: '#B3261E',
  errorBackground: '#FDE9E7',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...sharedColors,
  gradientStart: '#0A1424',
  gradientEnd: '#0D3445',
  primary: '#8FC4FF',
  onPrimary: '#08172F',
  surface: '#16263F',
  surfaceTint: '#1D3252',
  text: '#EEF5FB',
  textMuted: '#A3B5C9',
  tabBar: '#22405E',
  segmentTrack: '#1D3252',
  divider: '#2A4060',
  outline: '#64799A',
  success: '#7FDC9B',
  successBackground: '#163B29',
  warning: '#FFD68A',
  warningBackground: '#43320F',
  error: '#FFB0A8',
  errorBackground: '#4A201E',
};

/** Foreground and background pairs that keep a contrast of at least 4.5:1. */
export const tones = {
  neutral: {foreground: 'textMuted', background: 'surfaceTint'},
  primary: {foreground: 'primary', background: 'surfaceTint'},
  accent: {foreground: 'onAccent', background: 'accent'},
  success: {foreground: 'success', background: 'successBackground'},
  warning: {foreground: 'warning', background: 'warningBackground'},
  error: {foreground: 'error', background: 'errorBackground'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof tones;
