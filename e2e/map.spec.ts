import {expect, test} from './support/fixtures';
import {
  getCallout,
  getMarker,
  getNearestCard,
  openMap,
  searchForTrack,
} from './steps/trackList';
import type {Backend} from './support/Backend';
import type {Phone} from './support/Phone';

async function signInAndOpenMap(backend: Backend, phone: Phone) {
  await phone.signIn(await backend.createUser());
  await expect(getNearestCard(phone.page)).toBeVisible();
  await openMap(phone.page);
}

test('a marker opens a callout, which opens the track', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({name: 'Valle Rojo', distanceKm: 3});
  await signInAndOpenMap(backend, phone);

  await getMarker(page, 'Valle Rojo').click();
  await getCallout(page)
    .getByRole('button', {name: /^Valle Rojo, 3\.0 km/})
    .click();

  await expect(page.getByRole('button', {name: 'Directions'})).toBeVisible();
});

test('a cluster zooms in to its tracks', async ({backend, phone, page}) => {
  await backend.createTrack({name: 'Valle Rojo', distanceKm: 3});
  await backend.createTrack({name: 'Pinar Alto', distanceKm: 4});
  await backend.createTrack({name: 'Arenal', distanceKm: 200});
  await signInAndOpenMap(backend, phone);

  await getMarker(page, '2 tracks').click();

  await expect(getMarker(page, 'Valle Rojo')).toBeInViewport();
  await expect(getMarker(page, 'Pinar Alto')).toBeInViewport();
});

test('tracks at identical coordinates can each be opened', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({name: 'Main Circuit', distanceKm: 3});
  await backend.createTrack({name: 'Junior Circuit', distanceKm: 3});
  await signInAndOpenMap(backend, phone);

  await getMarker(page, '2 tracks').click();

  await expect(getCallout(page).getByRole('button')).toHaveCount(2);
  await getCallout(page)
    .getByRole('button', {name: /^Junior/})
    .click();
  await expect(
    page.getByRole('heading', {name: 'Junior Circuit'}),
  ).toBeVisible();
});

test.describe('with a far track', () => {
  test.beforeEach(async ({backend, phone, page}) => {
    await backend.createTrack({name: 'Valle Rojo', distanceKm: 3});
    await backend.createTrack({name: 'Lommel', lat: 51.2, lng: 5.3});
    await signInAndOpenMap(backend, phone);
    await expect(
      page.getByRole('img', {name: 'Your position'}),
    ).toBeInViewport();
    await searchForTrack(page, 'lommel');
  });

  test('the map moves to the results of a search', async ({page}) => {
    await expect(
      page.getByRole('img', {name: 'Your position'}),
    ).not.toBeInViewport();
    await expect(getMarker(page, 'Lommel')).toBeInViewport();
  });

  test('the recentre button returns to the rider', async ({page}) => {
    await expect(
      page.getByRole('img', {name: 'Your position'}),
    ).not.toBeInViewport();

    await page.getByRole('button', {name: 'Recentre the map'}).click();

    await expect(
      page.getByRole('img', {name: 'Your position'}),
    ).toBeInViewport();
  });
});
