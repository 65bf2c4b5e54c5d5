import type {Page} from '@playwright/test';

import {submitSignIn} from './steps/auth';
import {
  confirmDialog,
  getButton,
  getField,
  openTab,
  pressButton,
} from './steps/controls';
import {createOperator, openCompose} from './steps/notices';
import {fillNewTrack, getCard} from './steps/trackAdmin';
import {applyFilters, searchForTrack} from './steps/trackList';
import {
  closeTrackSheet,
  getTrackCard,
  getTrackLink,
  getTrackSheet,
  openTrackSheet,
} from './steps/trackSheet';
import type {Backend} from './support/Backend';
import {expect, test} from './support/fixtures';

async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
}

async function readStoredData(page: Page) {
  return JSON.stringify(await page.context().storageState({indexedDB: true}));
}

async function approveTrack(backend: Backend, track: {id: string}) {
  const {api} = await backend.createUser({role: 'platform_admin'});
  await api.POST('/moderation/tracks/{track_id}/approval', {
    params: {path: {track_id: track.id}},
  });
}

async function removeAdministrator(
  backend: Backend,
  track: {id: string},
  user: {id: string},
) {
  const {api} = await backend.createUser({role: 'platform_admin'});
  await api.DELETE('/moderation/tracks/{track_id}/administrators/{user_id}', {
    params: {path: {track_id: track.id, user_id: user.id}},
  });
}

async function fillRating(page: Page) {
  await openTrackSheet(page, 'Valle Rojo');
  await pressButton(page, 'Rate this track');
  await page.getByRole('radio', {name: '4 stars'}).click();
}

test.describe('a second account on the same phone', () => {
  test('finds no tab, track, search or filter of the first', async ({
    page,
    phone,
    backend,
  }) => {
    const {operator} = await createOperator(backend);
    await backend.createTrack({
      name: 'Secret Oval',
      admin: operator,
      status: 'pending',
    });
    await phone.signIn(operator);
    await searchForTrack(page, 'secret');
    await applyFilters(page, ['Enduro']);
    await signOut(page);

    await submitSignIn(page, await backend.createUser());
    await pressButton(page, 'Use my location');

    await expect(getTrackCard(page, 'Pinar Alto')).toBeVisible();
    await expect(getTrackCard(page, 'Secret Oval')).toBeHidden();
    await expect(page.getByRole('tab', {name: 'My tracks'})).toBeHidden();
    expect(await readStoredData(page)).not.toContain(operator.email);
  });
});

test('a session that ends under an edited form returns to Sign in', async ({
  page,
  phone,
  backend,
}) => {
  const rider = await backend.createUser();
  await backend.createTrack();
  await phone.signIn(rider);
  await fillRating(page);
  await rider.api.POST('/auth/logout', {
    body: {refreshToken: rider.tokens.refreshToken},
  });

  await pressButton(page, 'Save rating');

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test.describe('a change made on another phone', () => {
  test('an approval seen in My tracks reaches the list', async ({
    page,
    phone,
    backend,
  }) => {
    const operator = await backend.createUser();
    const track = await backend.createTrack({
      admin: operator,
      status: 'pending',
    });
    await phone.signIn(operator);
    await expect(getTrackCard(page, 'Valle Rojo')).toContainText('Pending');
    await approveTrack(backend, track);

    await openTab(page, 'My tracks');
    await expect(getCard(page, 'Valle Rojo')).toContainText('Published');
    await openTab(page, 'Tracks');

    await expect(getTrackCard(page, 'Valle Rojo')).toContainText(
      'No ratings yet',
    );
  });

  test('a new track that a link opens joins the list', async ({
    page,
    phone,
    backend,
  }) => {
    await phone.signIn(await backend.createUser());
    await expect(page.getByText('No tracks yet')).toBeVisible();
    const track = await backend.createTrack();

    await phone.openLink(getTrackLink(track));
    await expect(getButton(page, 'Directions')).toBeVisible();
    await closeTrackSheet(page);

    await expect(getTrackCard(page, 'Valle Rojo')).toBeVisible();
  });

  test('losing the last track removes the My tracks tab', async ({
    page,
    phone,
    backend,
  }) => {
    const {operator, track} = await createOperator(backend);
    await phone.signIn(operator);
    await expect(getTrackCard(page, 'Pinar Alto')).toBeVisible();
    await removeAdministrator(backend, track, operator);

    await openTab(page, 'My tracks');

    await expect(page.getByRole('tab', {name: 'My tracks'})).toBeHidden();
    await expect(getTrackCard(page, 'Pinar Alto')).toBeVisible();
  });

  test('a refused action removes the controls of a former administrator', async ({
    page,
    phone,
    backend,
  }) => {
    const {operator, track} = await createOperator(backend);
    await phone.signIn(operator);
    await openTab(page, 'My tracks');
    await expect(getCard(page, 'Pinar Alto')).toBeVisible();
    await removeAdministrator(backend, track, operator);

    await getButton(page, /Details are still right/).click();

    await expect(page.getByText('Not allowed')).toBeVisible();
    await expect(page.getByRole('tab', {name: 'My tracks'})).toBeHidden();
  });
});

test.describe('a slow save', () => {
  test('leaves the sheet open after its form was discarded', async ({
    page,
    phone,
    backend,
  }) => {
    await backend.createTrack();
    await phone.signIn(await backend.createUser());
    await fillRating(page);
    const releaseRequests = await phone.holdRequests('PUT /tracks/*/rating');
    await pressButton(page, 'Save rating');
    await pressButton(page, 'Close');
    await confirmDialog(page, 'Discard');

    await releaseRequests();

    await expect(page.getByText('Rating saved')).toBeVisible();
    await expect(getTrackSheet(page)).toContainText('Your rating');
  });

  test('closes its own form, and not a sheet that a link opened above it', async ({
    page,
    phone,
    backend,
  }) => {
    const track = await backend.createTrack();
    await phone.signIn(await backend.createUser());
    await openTab(page, 'Settings');
    await pressButton(page, 'Edit your details');
    await getField(page, 'Display name').fill('New Name');
    const releaseRequests = await phone.holdRequests('PATCH /me');
    await pressButton(page, 'Save');
    await phone.openLink(getTrackLink(track));
    await expect(getButton(page, 'Directions')).toBeVisible();

    await releaseRequests();
    await expect(page.getByText('Details saved')).toBeVisible();
    await closeTrackSheet(page);

    await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
  });
});

test('a link dismisses an open question and keeps the form', async ({
  page,
  phone,
  backend,
}) => {
  const {operator, track} = await createOperator(backend);
  await phone.signIn(operator);
  await openCompose(page);
  await getField(page, 'Title').fill('Club race');
  await pressButton(page, 'Close');
  await expect(page.getByRole('alertdialog')).toBeVisible();

  await phone.openLink(getTrackLink(track));
  await closeTrackSheet(page);

  await expect(getField(page, 'Title')).toHaveValue('Club race');
});

test('Add track names its duplicate radius in miles', async ({
  page,
  phone,
  backend,
}) => {
  const rider = await backend.createUser();
  await rider.api.PATCH('/me', {body: {units: 'mi'}});
  await backend.createTrack({lat: 40.661, lng: -3.77});
  await phone.signIn(rider);

  await fillNewTrack(page, 'Pinar Alto');

  await expect(page.getByText('Already listed within 0.6 mi')).toBeVisible();
});

test('every tab opens after a restart while offline', async ({
  page,
  phone,
  backend,
}) => {
  const admin = await backend.createUser({role: 'platform_admin'});
  await backend.createTrack({admin});
  await phone.signIn(admin);
  await expect(getTrackCard(page, 'Valle Rojo')).toBeVisible();
  await expect.poll(() => readStoredData(page)).toContain('unreadCount');
  await phone.goOffline();

  await phone.openApp();

  for (const [tab, text] of [
    ['Notices', 'No notices yet'],
    ['My tracks', 'You’re offline'],
    ['Moderation', 'You’re offline'],
    ['Settings', admin.email],
  ]) {
    await openTab(page, tab);
    await expect(page.getByText(text).last()).toBeVisible();
  }
});
