import {getDirectionsUrls} from './directions';

test.each([
  ['maps', 'maps://?daddr=40.66,-3.77'],
  ['geo', 'geo:0,0?q=40.66,-3.77'],
] as const)('sends the destination to a %s app', (mapScheme, mapAppUrl) => {
  expect(getDirectionsUrls({lat: 40.66, lng: -3.77}, mapScheme)).toEqual({
    mapAppUrl,
    browserUrl:
      'https://www.google.com/maps/dir/?api=1&destination=40.66,-3.77',
  });
});

test('writes no exponent beside the prime meridian', () => {
  const {mapAppUrl} = getDirectionsUrls({lat: 51.5, lng: 1e-7}, 'geo');

  expect(mapAppUrl).toBe('geo:0,0?q=51.5,0');
});
