import type {MapStyleElement} from 'react-native-maps';

import {darkColors} from '../theme/colors';

/** Business pins would compete with the track markers. */
export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  {elementType: 'geometry', stylers: [{color: darkColors.surface}]},
  {elementType: 'labels.text.fill', stylers: [{color: darkColors.textMuted}]},
  {
    elementType: 'labels.text.stroke',
    stylers: [{color: darkColors.gradientStart}],
  },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{color: darkColors.divider}],
  },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{color: darkColors.outline}],
  },
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{color: darkColors.successBackground}],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{color: darkColors.gradientStart}],
  },
  ...LIGHT_MAP_STYLE,
];
