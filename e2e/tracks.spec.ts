import {createDailyHours, createHours} from '../dev/testing/trackFactories';
import {expect, test} from './support/fixtures';
import {
  applyFilters,
  expectCardNames,
  getMarker,
  getNearestCard,
  openMap,
  searchForTrack,
} from './steps/trackList';

test('acceptance 3: the track at 3 km is first and marked Nearest', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({name: 'Arenal', distanceKm: 12});
  await backend.createTrack({name: 'Valle Rojo', distanceKm: 3});

  await phone.signIn(await backend.createUser());

  await expectCardNames(page, ['Valle Rojo', 'Arenal']);
  await expect(getNearestCard(page)).toContainText('Nearest');
  await expect(getNearestCard(page)).toContainText('3.0 km');
});

test('acceptance 5: the workshop filter applies to the list and the map', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({
    name: 'Valle Rojo',
    distanceKm: 3,
    services: ['bar'],
  });
  await backend.createTrack({
    name: 'Pinar Alto',
    distanceKm: 12,
    services: ['workshop'],
  });
  await backend.createTrack({name: 'Arenal', distanceKm: 20});
  await phone.signIn(await backend.createUser());
  await expectCardNames(page, ['Valle Rojo', 'Pinar Alto', 'Arenal']);

  await applyFilters(page, ['Workshop']);

  await expectCardNames(page, ['Pinar Alto']);
  await openMap(page);
  await expect(getMarker(page, /./)).toHaveAccessibleName(
    'Pinar Alto, Motocross',
  );
});

test('acceptance 6: typing "valle" leaves only Valle Rojo', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({name: 'Pinar Alto', distanceKm: 3});
  await backend.createTrack({name: 'Valle Rojo', distanceKm: 12});
  await phone.signIn(await backend.createUser());
  await expectCardNames(page, ['Pinar Alto', 'Valle Rojo']);

  await page
    .getByRole('searchbox', {name: 'Search tracks'})
    .pressSequentially('valle');

  await expectCardNames(page, ['Valle Rojo']);
});

test('acceptance 12: reopening offline shows the stored list and disables rating', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({name: 'Valle Rojo'});
  await phone.signIn(await backend.createUser());
  await expectCardNames(page, ['Valle Rojo']);
  await phone.goOffline();
  await expect(page.getByText('List last updated just now')).toBeVisible();

  await phone.openApp();

  await expect(page.getByText('Offline – data may be outdated')).toBeVisible();
  await getNearestCard(page).click();
  await expect(
    page.getByRole('button', {name: 'Rate this track'}),
  ).toBeDisabled();
});

test('the offline banner follows an unreachable server, and the list catches up', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({name: 'Valle Rojo'});
  await phone.signIn(await backend.createUser());
  await expectCardNames(page, ['Valle Rojo']);
  const restoreServer = await phone.abortRequests('*');
  await phone.openApp();
  await expect(page.getByText('Offline – data may be outdated')).toBeVisible();
  await backend.createTrack({name: 'Arenal', distanceKm: 1});

  restoreServer();

  await expectCardNames(page, ['Arenal', 'Valle Rojo']);
  await expect(page.getByText('Offline – data may be outdated')).toBeHidden();
});

test('Clear filters empties the search and the filters', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({name: 'Valle Rojo'});
  await phone.signIn(await backend.createUser());
  await applyFilters(page, ['Enduro']);
  await searchForTrack(page, 'arenal');
  await expect(page.getByText('No tracks match')).toBeVisible();

  await page.getByRole('button', {name: 'Clear filters'}).click();

  await expectCardNames(page, ['Valle Rojo']);
  await expect(
    page.getByRole('searchbox', {name: 'Search tracks'}),
  ).toBeEmpty();
});

for (const filter of ['Open today', 'Open this weekend']) {
  test(`"${filter}" keeps open tracks and counts unknown hours`, async ({
    backend,
    phone,
    page,
  }) => {
    await backend.createTrack({
      name: 'Always',
      hours: createDailyHours('00:00-00:00'),
    });
    await backend.createTrack({name: 'Never', hours: createHours({})});
    await backend.createTrack({name: 'Unknown'});
    await phone.signIn(await backend.createUser());

    await applyFilters(page, [filter]);

    await expectCardNames(page, ['Always']);
    await expect(
      page.getByText('1 track is left out because its hours are unknown.'),
    ).toBeVisible();
  });
}

test('"Following" keeps the followed tracks', async ({
  backend,
  phone,
  page,
}) => {
  const rider = await backend.createUser();
  await backend.createTrack({name: 'Valle Rojo'});
  const {id} = await backend.createTrack({name: 'Arenal', distanceKm: 12});
  await rider.api.PUT('/tracks/{track_id}/follow', {
    params: {path: {track_id: id}},
  });
  await phone.signIn(rider);

  await applyFilters(page, ['Following']);

  await expectCardNames(page, ['Arenal']);
});

test('the distance slider leaves out far tracks', async ({
  backend,
  phone,
  page,
}) => {
  await backend.createTrack({name: 'Valle Rojo', distanceKm: 3});
  await backend.createTrack({name: 'Arenal', distanceKm: 200});
  await phone.signIn(await backend.createUser());
  await page.getByRole('button', {name: 'Filters'}).click();

  await page.getByRole('slider', {name: 'Maximum distance'}).click();
  await page.getByRole('button', {name: 'Apply · 1 track'}).click();

  await expectCardNames(page, ['Valle Rojo']);
  await expect(
    page.getByRole('button', {name: 'Remove filter: Within 80 km'}),
  ).toBeVisible();
});
