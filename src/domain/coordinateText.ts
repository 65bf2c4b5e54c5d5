import type {Coordinates} from './coordinates';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Captures sign, degrees, minutes, seconds and hemisphere. */
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER})['′’](?: ?(${NUMBER})["″”])?)?)?(?: ?([NSEW]))?`;
const COORDINATE_PAIR = new RegExp(
  String.raw`^\(?${ANGLE}(?: ?[,;] ?| )${ANGLE}\)?$`,
  'i',
);
const DECIMAL_COMMA_PAIR = /^([+-]?\d+),(\d+)(?: ?[,;] ?| )([+-]?\d+),(\d+)$/;

/** Returns NaN for a hemisphere of the other axis, or a part out of range. */
function parseAngle(
  [sign, degrees, minutes = '0', seconds = '0', hemisphere = '']: string[],
  [positive, negative]: [string, string],
): number {
  const letter = hemisphere.toUpperCase();
  const hasValidParts =
    ['', positive, negative].includes(letter) &&
    Number(minutes) < 60 &&
    Number(seconds) < 60;
  if (!hasValidParts) {
    return NaN;
  }
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || letter === negative ? -angle : angle;
}

/**
 * Parses a latitude and a longitude, such as `40.66, -3.77`, `40,66; -3,77` or
 * `40°39'36"N 3°46'12"W`. Returns null for any other text.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATE_PAIR.exec(
    text
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/−/g, '-')
      .replace(DECIMAL_COMMA_PAIR, '$1.$2 $3.$4'),
  );
  // `40,66` is an unfinished latitude with a decimal comma, not a pair.
  if (!match || /^-?\d+,\d+$/.test(match[0])) {
    return null;
  }
  const lat = parseAngle(match.slice(1, 6), ['N', 'S']);
  const lng = parseAngle(match.slice(6, 11), ['E', 'W']);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : null;
}

/** Tells whether `text` may hold part of a position, and so must not be sent. */
export function isCoordinateText(text: string): boolean {
  return /\d[.,]\d|°|^[\d\s.,;()+−-]+$/.test(text);
}

export function formatCoordinates({lat, lng}: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
