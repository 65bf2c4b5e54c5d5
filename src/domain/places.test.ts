import {createTrackSummary, MADRID} from '../../dev/testing/trackFactories';
import {createCatalogEntry} from './catalog';
import {indexOfflinePlaces, searchPlaces} from './places';

function searchLabels(recentLabels, localities, query) {
  const places = indexOfflinePlaces(
    recentLabels.map(label => ({label, ...MADRID})),
    localities.map(locality =>
      createCatalogEntry(createTrackSummary({locality})),
    ),
  );
  return searchPlaces(places, query).map(({label}) => label);
}

test('lists a recent place before localities', () => {
  const labels = searchLabels(
    ['Alcalá, Spain'],
    ['Alcañiz', null, 'Toledo'],
    'alca',
  );

  expect(labels).toEqual(['Alcalá, Spain', 'Alcañiz']);
});

test('lists each name once', () => {
  const labels = searchLabels(
    ['Alcalá, Spain'],
    ['Alcañiz', 'Alcalá', 'Alcañiz'],
    'alca',
  );

  expect(labels).toEqual(['Alcalá, Spain', 'Alcañiz']);
});

test('ranks names that begin with the query first', () => {
  expect(searchLabels([], ['Soto del Real', 'Realejos'], 'real')).toEqual([
    'Realejos',
    'Soto del Real',
  ]);
});
