import type {Schemas} from '../api/types';
import type {CatalogEntry} from './catalog';
import {isCoordinateText} from './coordinateText';
import {createSearchText, filterBySearch, parseSearchTerms} from './search';

export type Place = Schemas['Place'];

interface IndexedPlace {
  place: Place;
  searchText: string;
}

const MAX_RESULT_COUNT = 10;

/** Splits a label such as `Córdoba, Argentina` into its name and the rest. */
export function splitPlaceLabel(label: string): {name: string; area: string} {
  const [name, ...areaParts] = isCoordinateText(label)
    ? [label]
    : label.split(', ');
  return {name, area: areaParts.join(', ')};
}

/**
 * Indexes the places that are known offline: `recentPlaces`, then each locality
 * in the catalog, at the position of one of its tracks.
 */
export function indexOfflinePlaces(
  recentPlaces: Place[],
  entries: CatalogEntry[],
): IndexedPlace[] {
  const places = [...recentPlaces];
  const names = new Set(places.map(({label}) => splitPlaceLabel(label).name));
  entries.forEach(({track: {locality, lat, lng}}) => {
    if (locality !== null && !names.has(locality)) {
      names.add(locality);
      places.push({label: locality, lat, lng});
    }
  });
  return places.map(place => ({
    place,
    searchText: createSearchText(place.label),
  }));
}

/** Returns the best matches: names that begin with the query come first. */
export function searchPlaces(places: IndexedPlace[], query: string): Place[] {
  const [firstTerm = ''] = parseSearchTerms(query);
  const matches = filterBySearch(places, query);
  return [
    ...matches.filter(({searchText}) => searchText.startsWith(firstTerm)),
    ...matches.filter(({searchText}) => !searchText.startsWith(firstTerm)),
  ]
    .slice(0, MAX_RESULT_COUNT)
    .map(({place}) => place);
}
