import fc from 'fast-check';

import {PROPERTY_OPTIONS} from '../../dev/testing/arbitraries';
import {createSearchText, filterBySearch} from './search';

function isMatch(name, query) {
  return (
    filterBySearch([{searchText: createSearchText(name)}], query).length > 0
  );
}

test.each([
  ['valle', 'Valle Rojo'],
  ['ROJO val', 'Valle Rojo'],
  ['  ', 'Valle Rojo'],
  ['alcaniz', 'Circuito de Alcañiz'],
  ['glazewo', 'Tor Głażewo'],
  ['enduroloype', 'Leirdalen enduroløype'],
  ['gross schwiesow', 'MSC Groß Schwiesow'],
  ['groß', 'MSC GROSS SCHWIESOW'],
  ['naestved', 'Næstved Motor Klub'],
  ['coeur', 'Cœur de Bretagne'],
  ['dakovo', 'MK Đakovo'],
  ['sile izmir', 'Şıle İzmir'],
  ['rocco’s', "Rocco's Ranch"],
  ['roccos', "Rocco's Ranch"],
  ["rocco's", 'Roccos Ranch'],
  ['pont d ouilly', "Terrain de Motocross de Pont-d'Ouilly"],
  ['motocross', 'Moto-Cross Club'],
  ['moto-cross', 'Moto Cross Club'],
  ['ΠΙΣ', 'Πίστα Μεγάρων'],
  ['мотокрос', 'Мотокрос Троян'],
  ['モトクロス', '川越ﾓﾄｸﾛｽ場'],
])('"%s" finds "%s"', (query, name) => {
  expect(isMatch(name, query)).toBe(true);
});

test.each([
  ['valle verde', 'Valle Rojo'],
  ['.*', 'Valle Rojo'],
  ['лес', 'Valle Rojo'],
])('"%s" does not find "%s"', (query, name) => {
  expect(isMatch(name, query)).toBe(false);
});

test('finds any name by its own words in reverse order', () => {
  fc.assert(
    fc.property(fc.array(fc.string({unit: 'grapheme'})), words => {
      const query = [...words].reverse().join(' ');

      expect(isMatch(words.join(' '), query)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('never gains a match from a longer query', () => {
  const textArbitrary = fc.string({unit: fc.constantFrom(..."aÁbßłø'- ")});

  fc.assert(
    fc.property(
      textArbitrary,
      textArbitrary,
      textArbitrary,
      (name, query, suffix) => {
        expect(isMatch(name, query) || !isMatch(name, query + suffix)).toBe(
          true,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
