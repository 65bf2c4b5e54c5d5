/** Apostrophes and hyphens, in their typographic variants. */
const JOINING_PUNCTUATION = /['`´ʻʼ‘’′\u2010-\u2015-]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_FOLDS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);

function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(FOLDED_LETTERS, letter => LETTER_FOLDS[letter]);
}

/** Returns the form of `name` in which search terms are looked up. */
export function createSearchText(name: string): string {
  return foldLetters(name.replace(JOINING_PUNCTUATION, ''));
}

/** Returns the terms of `query`. A match contains all of them, in any order. */
export function parseSearchTerms(query: string): string[] {
  return foldLetters(query.replace(JOINING_PUNCTUATION, ' '))
    .split(/\s+/)
    .filter(term => term !== '');
}

export function filterBySearch<Item extends {searchText: string}>(
  items: Item[],
  query: string,
): Item[] {
  return parseSearchTerms(query).reduce(
    (matches, term) => matches.filter(item => item.searchText.includes(term)),
    items,
  );
}
