import type {MapStyleElement} from 'react-native-maps';

/** Business pins would compete with the track markers. */
export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  {elementType: 'geometry', stylers: [{color: '#16263F'}]},
  {elementType: 'labels.text.fill', stylers: [{color: '#A3B5C9'}]},
  {elementType: 'labels.text.stroke', stylers: [{color: '#0A1424'}]},
  {featureType: 'road', elementType: 'geometry', stylers: [{color: '#2A4060'}]},
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{color: '#4A5B70'}],
  },
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{color: '#163B29'}],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{color: '#0A1424'}],
  },
  ...LIGHT_MAP_STYLE,
];
