import {expect, scene} from '../support/scenes';
import {
  applyFilters,
  getCallout,
  getMarker,
  getNearestCard,
  openMap,
  searchForTrack,
  selectFilters,
} from '../steps/trackList';

const LONG_NAME =
  'Circuito Permanente de Motocross y Enduro de la Mancomunidad Sierra del Rincón 2';
const EMPTY_PAGE = {
  tracks: [],
  removedIds: [],
  cursor: 'end',
  hasMore: false,
  remainingCount: 0,
};

scene.describe('with the catalog', () => {
  scene.beforeEach(async ({backend, phone, page}) => {
    await phone.signIn(await backend.getSeedUser('rider'));
    await expect(getNearestCard(page)).toBeVisible();
  });

  scene('list', async ({page}) => {
    await expect(page.getByText(/^Opens? /).first()).toBeVisible();
  });

  scene('list filtered', async ({page}) => {
    await applyFilters(page, ['Open this weekend', 'Motocross', 'Parking']);
  });

  scene('list offline', async ({phone, page}) => {
    await phone.goOffline();

    await expect(page.getByText('List last updated')).toBeVisible();
  });

  scene('list update failed', async ({phone, page}) => {
    await phone.failRequests('GET /tracks');
    await phone.openApp();

    await expect(page.getByText('The list couldn’t be updated')).toBeVisible();
  });

  scene('list without GPS signal', async ({phone, page}) => {
    await phone.changeSettings({hasGpsSignal: false});
    await phone.openApp();

    await expect(page.getByText('No GPS signal')).toBeVisible();
  });

  scene('list without location', async ({phone, page}) => {
    await phone.denyLocation();
    await phone.openApp();

    await expect(page.getByText('Sorted by name')).toBeVisible();
  });

  scene('no match', async ({page}) => {
    await applyFilters(page, ['Enduro']);
    await searchForTrack(page, 'zzz');

    await expect(page.getByText('No tracks match')).toBeVisible();
  });

  scene('filters', async ({page}) => {
    await selectFilters(page, [
      'Open this weekend',
      'Motocross',
      'Enduro',
      'Workshop',
    ]);
  });

  scene('map', async ({page}) => {
    await openMap(page);

    await expect(getMarker(page, /./).first()).toBeVisible();
  });

  scene('map callout', async ({page}) => {
    await openMap(page);
    await getMarker(page, 'La Cantera SX').click();

    await expect(getCallout(page)).toBeVisible();
  });

  scene('map callout for one site', async ({page}) => {
    await searchForTrack(page, 'las lomas');
    await expect(getNearestCard(page)).toContainText('Las Lomas');
    await openMap(page);
    await getMarker(page, '2 tracks').click();

    await expect(getCallout(page)).toBeVisible();
  });

  scene('list with closures', async ({page}) => {
    await searchForTrack(page, 'el ar');

    await expect(page.getByText(/^Closed until/)).toBeVisible();
  });

  scene('map offline without match', async ({phone, page}) => {
    await openMap(page);
    await phone.goOffline();
    await searchForTrack(page, 'zzz');

    await expect(page.getByText('No tracks match')).toBeVisible();
  });
});

scene('long names and a pending track', async ({backend, phone, page}) => {
  const user = await backend.createUser();
  await backend.createTrack({name: LONG_NAME, distanceKm: 0.4});
  await backend.createTrack({
    name: 'Mancomunidad MX',
    distanceKm: 900,
    admin: user,
    status: 'pending',
  });
  await backend.createTrack({name: LONG_NAME, distanceKm: 1234.5});
  await phone.signIn(user);
  await searchForTrack(page, 'mancomunidad');

  await expect(page.getByText('1,234.5 km')).toBeVisible();
});

scene('list loading', async ({backend, phone, page}) => {
  await phone.holdRequests('GET /tracks');
  await phone.signIn(await backend.getSeedUser('rider'));

  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

scene('first sync', async ({backend, phone, page}) => {
  const rider = await backend.getSeedUser('rider');
  const {data} = await rider.api.GET('/tracks');
  await phone.holdRequests('GET /tracks');
  await page.route(`${backend.apiUrl}/tracks`, route =>
    route.fulfill({json: {...data, hasMore: true, remainingCount: 50}}),
  );
  await phone.signIn(rider);

  await expect(page.getByText('Downloading tracks')).toBeVisible();
});

scene('list error', async ({backend, phone, page}) => {
  await phone.failRequests('GET /tracks');
  await phone.signIn(await backend.getSeedUser('rider'));

  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
});

scene('no tracks yet', async ({backend, phone, page}) => {
  await phone.answerRequests('GET /tracks', EMPTY_PAGE);
  await phone.signIn(await backend.getSeedUser('rider'));

  await expect(page.getByText('No tracks yet')).toBeVisible();
});
