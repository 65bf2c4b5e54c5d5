import {expect, test} from './support/fixtures';
import {
  closeTrackSheet,
  getTrackCard,
  openTrackSheet,
} from './steps/trackSheet';

const POSITION = {lat: 40.6216, lng: -3.7309};

test.describe('directions', () => {
  test('check 7: opens the map app with the track as the destination', async ({
    backend,
    phone,
    page,
  }) => {
    const track = await backend.createTrack(POSITION);
    await phone.signIn(await backend.createUser());
    const sheet = await openTrackSheet(page, track.name);

    await sheet.getByRole('button', {name: 'Directions'}).click();

    await expect
      .poll(() => phone.getOpenedUrls())
      .toEqual(['geo:0,0?q=40.6216,-3.7309']);
  });

  test('opens the browser when the phone has no map app', async ({
    backend,
    phone,
    page,
  }) => {
    const track = await backend.createTrack(POSITION);
    await phone.changeSettings({hasMapApp: false});
    await phone.signIn(await backend.createUser());
    const sheet = await openTrackSheet(page, track.name);

    await sheet.getByRole('button', {name: 'Directions'}).click();

    await expect
      .poll(() => phone.getOpenedUrls())
      .toEqual([
        'https://www.google.com/maps/dir/?api=1&destination=40.6216,-3.7309',
      ]);
  });
});

test.describe('editing', () => {
  test('check 11: a rider sees no Edit button', async ({
    backend,
    phone,
    page,
  }) => {
    const track = await backend.createTrack({
      admin: await backend.createUser(),
      description: 'Red loam.',
    });
    await phone.signIn(await backend.createUser());

    const sheet = await openTrackSheet(page, track.name);

    await expect(sheet.getByText('Red loam.')).toBeVisible();
    await expect(sheet.getByRole('button', {name: 'Edit'})).toHaveCount(0);
  });

  test('check 11: the server refuses a rider’s update', async ({backend}) => {
    const track = await backend.createTrack({
      admin: await backend.createUser(),
    });
    const {api} = await backend.createUser();
    const params = {path: {track_id: track.id}};
    const {data: original} = await api.GET('/tracks/{track_id}', {params});

    const {response} = await api.PUT('/tracks/{track_id}', {
      params,
      body: {
        name: 'Renamed',
        type: 'enduro',
        ...POSITION,
        version: original!.version,
      },
    });

    expect(response.status).toBe(403);
    expect((await api.GET('/tracks/{track_id}', {params})).data).toEqual(
      original,
    );
  });

  test('check 11: the track’s administrator sees Edit', async ({
    backend,
    phone,
    page,
  }) => {
    const admin = await backend.createUser();
    const track = await backend.createTrack({admin});
    await phone.signIn(admin);

    const sheet = await openTrackSheet(page, track.name);

    await expect(sheet.getByRole('button', {name: 'Edit'})).toBeEnabled();
  });
});

test.describe('a complete profile', () => {
  test.use({isSeeded: true});

  test('shows the sections in order', async ({backend, phone, page}) => {
    const expectedTexts = [
      'Valle Rojo',
      'straight line',
      'Directions',
      '1,650 m of red loam',
      'Info',
      '€20 a day',
      'Showers',
      'Contact',
      'Onboard lap',
      'Ratings',
      'Weather',
      'Coming soon',
      'Follow',
      'Edit',
      'Details confirmed',
    ];
    await phone.signIn(await backend.getSeedUser('moderator'));

    const sheet = await openTrackSheet(page, 'Valle Rojo');

    await expect(sheet).toHaveText(new RegExp(expectedTexts.join('.*'), 's'));
  });

  test('plays the video on Retry after it failed to load', async ({
    backend,
    phone,
    page,
  }) => {
    await phone.signIn(await backend.getSeedUser('rider'));
    const sheet = await openTrackSheet(page, 'Valle Rojo');
    const restoreMedia = await phone.failRequests('GET /media/*');
    await sheet.getByRole('button', {name: 'Play the onboard lap'}).click();
    await expect(sheet.getByText('Video unavailable')).toBeVisible();
    await expect(sheet.getByRole('button', {name: 'Directions'})).toBeEnabled();
    restoreMedia();

    await sheet.getByRole('button', {name: 'Retry'}).click();

    const video = sheet.frameLocator('iframe').getByLabel('Onboard lap');
    await expect
      .poll(() =>
        video.evaluate((element: HTMLVideoElement) => element.currentTime),
      )
      .toBeGreaterThan(0);
  });

  test('opens offline with hours, price and phone, though never opened before', async ({
    backend,
    phone,
    page,
  }) => {
    await phone.signIn(await backend.getSeedUser('rider'));
    await expect(getTrackCard(page, 'Valle Rojo')).toHaveAccessibleName(/Open/);
    await phone.goOffline();

    const sheet = await openTrackSheet(page, 'Valle Rojo');

    await expect(
      sheet.getByText('Offline – data may be outdated'),
    ).toBeVisible();
    await expect(sheet.getByText(/^€20 a day/)).toBeVisible();
    await expect(sheet.getByText(/^Today: /)).toBeVisible();
    await expect(sheet.getByRole('button', {name: /Call$/})).toBeEnabled();
    await expect(sheet.getByRole('button', {name: 'Directions'})).toBeEnabled();
  });
});

test('shows a track that was opened before in full after an offline restart', async ({
  backend,
  phone,
  page,
}) => {
  const track = await backend.createTrack({description: 'Red loam.'});
  await phone.signIn(await backend.createUser());
  await openTrackSheet(page, track.name);
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({indexedDB: true})),
    )
    .toContain('Red loam.');
  await phone.goOffline();
  await phone.openApp();

  const sheet = await openTrackSheet(page, track.name);

  await expect(sheet.getByText('Red loam.')).toBeVisible();
});

test('marks the card of a track that the rider follows', async ({
  backend,
  phone,
  page,
}) => {
  const track = await backend.createTrack();
  await phone.signIn(await backend.createUser());
  const sheet = await openTrackSheet(page, track.name);

  await sheet.getByRole('switch', {name: 'Follow'}).click();
  await closeTrackSheet(page);

  await expect(getTrackCard(page, track.name)).toHaveAccessibleName(
    /Following/,
  );
});

test('sends a reported problem to the moderators', async ({
  backend,
  phone,
  page,
}) => {
  const track = await backend.createTrack();
  const moderator = await backend.createUser({role: 'platform_admin'});
  await phone.signIn(await backend.createUser());
  await openTrackSheet(page, track.name);

  await page.getByRole('button', {name: 'Report a problem'}).click();
  await page.getByRole('radio', {name: 'Wrong position'}).click();
  await page.getByLabel('Tell us more').fill('The gate is 2 km north.');
  await page.getByRole('button', {name: 'Send report'}).click();

  await expect(page.getByText('A moderator will take a look')).toBeVisible();
  expect(
    (await moderator.api.GET('/moderation/reports')).data?.items,
  ).toMatchObject([
    {
      track: {id: track.id},
      reason: 'wrong_position',
      message: 'The gate is 2 km north.',
    },
  ]);
});

test('shows that a claim is waiting once it is sent', async ({
  backend,
  phone,
  page,
}) => {
  const track = await backend.createTrack();
  await phone.signIn(await backend.createUser());
  const sheet = await openTrackSheet(page, track.name);

  await sheet.getByRole('button', {name: 'Is this your track?'}).click();
  await page.getByLabel('Your role at the track').fill('I am the owner.');
  await page.getByRole('button', {name: 'Send claim'}).click();

  await expect(sheet.getByText('Your claim is being reviewed')).toBeVisible();
});

test('drops the card of an archived track once its sheet finds it gone', async ({
  backend,
  phone,
  page,
}) => {
  const track = await backend.createTrack();
  const moderator = await backend.createUser({role: 'platform_admin'});
  await phone.signIn(await backend.createUser());
  await expect(getTrackCard(page, track.name)).toBeVisible();
  await moderator.api.POST('/moderation/tracks/{track_id}/archival', {
    params: {path: {track_id: track.id}},
  });

  await getTrackCard(page, track.name).click();
  await expect(page.getByText('This track isn’t listed')).toBeVisible();
  await closeTrackSheet(page);

  await expect(getTrackCard(page, track.name)).toHaveCount(0);
});
