export const location = {
  prompt: {
    title: 'See the tracks closest to you',
    message:
      'Berm uses your location to sort tracks by distance and show you on the map.',
    privacy:
      'Your location stays on this phone. It is never linked to your account.',
    chooseCity: 'Choose a city instead',
  },
  useGps: 'Use my location',
  sources: {gps: 'My location', none: 'Not set'},
  city: {
    title: 'Choose a city',
    hint: 'Distances will be measured from the place you choose.',
    recent: 'Recent places',
    skip: 'Not now',
  },
  problems: {
    denied:
      'Berm can’t use your location. Choose a city, and distances will be measured from there.',
    blocked:
      'Location is turned off for Berm. Allow it in your phone’s settings, or choose a city.',
    timedOut:
      'Your position couldn’t be found. Try again outdoors, or choose a city.',
    openSettings: 'Open settings',
  },
  search: {
    label: 'Search for a city or village',
    coordinates: 'Use these coordinates',
    coordinatesHint: 'Type a latitude and a longitude, such as 40.66, -3.77.',
    noResults:
      'No places found. Check the spelling, or try a larger town nearby.',
    offline: 'Offline – searching recent places and towns with a track',
    credit: 'Place names from GeoNames',
  },
  banner: {
    from: 'Distances from',
    straightLine: '(straight\u00a0line)',
    ownLocation: 'your location',
    lastFix: 'No GPS signal · last found {{age}}',
    withoutLocation: {
      idle: 'Sorted by name',
      locating: 'Finding your location…',
      timedOut: 'No GPS signal · sorted by name',
    },
    change: 'Change',
    changeLabel: 'Change location',
    set: 'Set location',
  },
};
