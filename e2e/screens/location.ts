import type {Phone} from '../support/Phone';
import {expect, scene} from '../support/scenes';
import {chooseCity} from '../steps/trackList';

async function openCitySearch({page}: Phone) {
  await page.getByRole('button', {name: 'Change location'}).click();
  await expect(
    page.getByRole('heading', {name: 'Choose a city'}),
  ).toBeVisible();
}

async function searchForPlace({page}: Phone, query: string) {
  await page.getByRole('searchbox', {name: 'Search for a city'}).fill(query);
}

scene('prompt', async ({backend, phone, page}) => {
  await phone.openAppAs(await backend.getSeedUser('rider'));

  await expect(page.getByText('See the tracks closest to you')).toBeVisible();
});

scene('permission denied', async ({backend, phone, page}) => {
  await phone.denyLocation();
  await phone.openAppAs(await backend.getSeedUser('rider'));
  await page.getByRole('button', {name: 'Use my location'}).click();

  await expect(page.getByRole('button', {name: 'Not now'})).toBeVisible();
});

scene.describe('city search', () => {
  scene.beforeEach(async ({backend, phone}) => {
    await phone.signIn(await backend.getSeedUser('rider'));
    await openCitySearch(phone);
  });

  scene('city results', async ({phone, page}) => {
    await searchForPlace(phone, 'san');

    await expect(page.getByText('Place names from GeoNames')).toBeVisible();
  });

  scene('recent places', async ({phone, page}) => {
    await chooseCity(page, 'Barcelona');
    await openCitySearch(phone);

    await expect(page.getByText('Recent places')).toBeVisible();
  });

  scene('city loading', async ({phone, page}) => {
    await phone.holdRequests('GET /geocode');
    await searchForPlace(phone, 'san');

    await expect(
      page.getByRole('progressbar', {name: 'Loading'}),
    ).toBeVisible();
  });

  scene('no city found', async ({phone, page}) => {
    await searchForPlace(phone, 'zzzzz');

    await expect(page.getByText('No places found')).toBeVisible();
  });

  scene('city error', async ({phone, page}) => {
    await phone.failRequests('GET /geocode');
    await searchForPlace(phone, 'san');

    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  });

  scene('city offline', async ({phone, page}) => {
    await phone.goOffline();
    await searchForPlace(phone, 'al');

    await expect(page.getByText('searching recent places')).toBeVisible();
  });

  scene('typed coordinates', async ({phone, page}) => {
    await searchForPlace(phone, '40.66, -3.77');

    await expect(page.getByText('Use these coordinates')).toBeVisible();
  });
});
