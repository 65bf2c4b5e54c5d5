import {expect, type Page} from '@playwright/test';

/** Returns the track cards in the order in which the list draws them. */
export async function getCardLabels(page: Page): Promise<string[]> {
  return page.getByRole('button', {name: /rating|Pending/}).evaluateAll(cards =>
    cards
      .map(card => ({
        top: card.getBoundingClientRect().top,
        label: card.ariaLabel ?? '',
      }))
      .sort((first, second) => first.top - second.top)
      .map(({label}) => label),
  );
}

export async function expectCardNames(page: Page, names: string[]) {
  await expect
    .poll(async () =>
      (await getCardLabels(page)).map(label => label.split(',')[0]),
    )
    .toEqual(names);
}

export function getNearestCard(page: Page) {
  return page.getByRole('button', {name: /, Nearest,/});
}

export async function searchForTrack(page: Page, query: string) {
  await page.getByRole('searchbox', {name: 'Search tracks'}).fill(query);
}

export async function selectFilters(page: Page, names: string[]) {
  await page.getByRole('button', {name: /^Filters/}).click();
  for (const name of names) {
    await page.getByRole('checkbox', {name, exact: true}).click();
  }
}

export async function applyFilters(page: Page, names: string[]) {
  await selectFilters(page, names);
  await page.getByRole('button', {name: /^Apply/}).click();
  await expect(page.getByRole('dialog', {name: 'Filters'})).toBeHidden();
}

export async function openMap(page: Page) {
  await page.getByRole('radio', {name: 'Map'}).click();
  await expect(
    page.getByRole('button', {name: 'Recentre the map'}),
  ).toBeVisible();
}

export function getMarker(page: Page, name: string | RegExp) {
  return page
    .getByRole('group', {name: 'Map surface'})
    .getByRole('button', {name});
}

export function getCallout(page: Page) {
  return page.getByRole('group', {name: 'Selected on the map'});
}

export async function chooseCity(page: Page, name: string) {
  await page.getByRole('searchbox', {name: 'Search for a city'}).fill(name);
  await page
    .getByRole('button', {name: new RegExp(`^${name}`)})
    .first()
    .click();
}
