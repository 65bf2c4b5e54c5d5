import fc from 'fast-check';

import {
  coordinatesArbitrary,
  PROPERTY_OPTIONS,
} from '../../dev/testing/arbitraries';
import {
  formatCoordinates,
  isCoordinateText,
  parseCoordinates,
} from './coordinateText';

test.each([
  '40.66, -3.77',
  '40.66,-3.77',
  ' 40.66   −3.77 ',
  '(40.66, -3.77)',
  '40,66; -3,77',
  '40,66, -3,77',
  '40.66 N 3.77 w',
  '40.66°N, 3.77°W',
  `40°39'36.0"N 3°46'12.0"W`,
])('parses %s', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(40.66, 6),
    lng: expect.closeTo(-3.77, 6),
  });
});

test.each([
  '',
  'Madrid',
  '40.66',
  '40,66',
  '91, 0',
  '0, 181',
  '3.77 W, 40.66 N',
  `40°61'N 3°0'W`,
  '1, 2, 3',
])('rejects "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('parses any formatted position', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, position => {
      expect(parseCoordinates(formatCoordinates(position))).toEqual({
        lat: expect.closeTo(position.lat, 4),
        lng: expect.closeTo(position.lng, 4),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('recognises every prefix of a typed position', () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.integer({min: 1, max: 20}),
      (position, length) => {
        expect(
          isCoordinateText(formatCoordinates(position).slice(0, length)),
        ).toBe(true);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(['Madrid', 'Lyon 03', 'St. Gallen'])(
  'treats "%s" as a place name',
  text => {
    expect(isCoordinateText(text)).toBe(false);
  },
);
