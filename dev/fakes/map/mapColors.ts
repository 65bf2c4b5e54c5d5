export const LIGHT_MAP_COLORS = {
  land: '#F1F3EE',
  woodland: '#D9EBD3',
  contour: '#E0E2D6',
  sea: '#B5DDF0',
  border: '#AEB6BF',
  credit: '#4A5B70',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

export const DARK_MAP_COLORS: MapColors = {
  land: '#1A2738',
  woodland: '#1B3538',
  contour: '#26364B',
  sea: '#0A1626',
  border: '#51647E',
  credit: '#A3B5C9',
};
