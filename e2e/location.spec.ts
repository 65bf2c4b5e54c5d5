import {expect, test} from './support/fixtures';
import {chooseCity, expectCardNames, getNearestCard} from './steps/trackList';

const NEAR_BARCELONA = {lat: 41.47872, lng: 2.15899};

test.beforeEach(async ({backend}) => {
  await backend.createTrack({name: 'Valle Rojo', distanceKm: 3});
  await backend.createTrack({name: 'Collserola', ...NEAR_BARCELONA});
});

test('acceptance 4: with location denied, distances are from a chosen city', async ({
  backend,
  phone,
  page,
}) => {
  await phone.denyLocation();
  await phone.openAppAs(await backend.createUser());
  await page.getByRole('button', {name: 'Use my location'}).click();

  await chooseCity(page, 'Barcelona');

  await expect(page.getByText('Distances from Barcelona')).toBeVisible();
  await expectCardNames(page, ['Collserola', 'Valle Rojo']);
  await expect(getNearestCard(page)).toContainText('10.0 km');
});

test('without a location, the list is by name and the distance filter is disabled', async ({
  backend,
  phone,
  page,
}) => {
  await phone.openAppAs(await backend.createUser());
  await page.getByRole('button', {name: 'Choose a city instead'}).click();

  await page.getByRole('button', {name: 'Not now'}).click();

  await expectCardNames(page, ['Collserola', 'Valle Rojo']);
  await expect(getNearestCard(page)).toBeHidden();
  await page.getByRole('button', {name: 'Filters'}).click();
  await expect(
    page.getByRole('slider', {name: 'Maximum distance'}),
  ).toBeDisabled();
});

test('reopening the app measures from the new position', async ({
  backend,
  phone,
  page,
}) => {
  await phone.signIn(await backend.createUser());
  await expectCardNames(page, ['Valle Rojo', 'Collserola']);
  await phone.setPosition(NEAR_BARCELONA);

  await phone.openApp();

  await expectCardNames(page, ['Collserola', 'Valle Rojo']);
});

test('typed coordinates become the location without being sent', async ({
  backend,
  phone,
  page,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await phone.signIn(await backend.createUser());
  await page.getByRole('button', {name: 'Change location'}).click();

  await page
    .getByRole('searchbox', {name: 'Search for a city'})
    .fill('41.47872, 2.15899');
  await page.getByRole('button', {name: 'Use these coordinates'}).click();

  await expect(getNearestCard(page)).toContainText('0.0 km');
  expect(requestedUrls.filter(url => url.includes('geocode'))).toEqual([]);
});

test('offline, city search offers the localities of the catalog', async ({
  backend,
  phone,
  page,
}) => {
  await phone.signIn(await backend.createUser());
  await expectCardNames(page, ['Valle Rojo', 'Collserola']);
  await phone.goOffline();
  await page.getByRole('button', {name: 'Change location'}).click();

  await chooseCity(page, 'Tres Cantos');

  await expect(page.getByText('Distances from Tres Cantos')).toBeVisible();
});
