import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {
  closeTrackSheet,
  getTrackCard,
  openTrackSheet,
  rateTrack,
} from './steps/trackSheet';

async function saveStars(page: Page, label: string) {
  await page.getByRole('radio', {name: label}).click();
  await page.getByRole('button', {name: 'Save rating'}).click();
}

test('check 8: editing 4 stars to 2 keeps one rating, with an average of 2.0', async ({
  backend,
  phone,
  page,
}) => {
  const track = await backend.createTrack();
  await phone.signIn(await backend.createUser());
  const sheet = await openTrackSheet(page, track.name);
  await sheet.getByRole('button', {name: 'Rate this track'}).click();
  await saveStars(page, '4 stars');
  await expect(sheet.getByText('4.0', {exact: true})).toHaveCount(2);

  await sheet.getByRole('button', {name: 'Edit your rating'}).click();
  await saveStars(page, '2 stars');

  await expect(sheet.getByText('2.0', {exact: true})).toHaveCount(2);
  await expect(sheet.getByText('1 rating', {exact: true})).toBeVisible();
});

test('updates the list’s card without waiting for a sync', async ({
  backend,
  phone,
  page,
}) => {
  const track = await backend.createTrack();
  await phone.signIn(await backend.createUser());
  const sheet = await openTrackSheet(page, track.name);
  await phone.holdRequests('GET /tracks');

  await sheet.getByRole('button', {name: 'Rate this track'}).click();
  await saveStars(page, '5 stars');
  await closeTrackSheet(page);

  await expect(getTrackCard(page, track.name)).toContainText('5.0 (1)');
});

test('deletes the rider’s own rating', async ({backend, phone, page}) => {
  const track = await backend.createTrack();
  const rider = await backend.createUser();
  await rateTrack(rider, track, {stars: 3});
  await phone.signIn(rider);
  const sheet = await openTrackSheet(page, track.name);

  await sheet.getByRole('button', {name: 'Edit your rating'}).click();
  await page.getByRole('button', {name: 'Delete rating'}).click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(sheet.getByText('No ratings yet')).toBeVisible();
});

test('keeps the comment after a failed save, and saves it on Retry', async ({
  backend,
  phone,
  page,
}) => {
  const track = await backend.createTrack();
  await phone.signIn(await backend.createUser());
  const sheet = await openTrackSheet(page, track.name);
  const restoreServer = await phone.failRequests('PUT /tracks/*/rating');
  await sheet.getByRole('button', {name: 'Rate this track'}).click();
  await page.getByLabel('Comment').fill('Perfect dirt.');
  await saveStars(page, '5 stars');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  restoreServer();

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(sheet.getByRole('article', {name: 'Your rating'})).toContainText(
    'Perfect dirt.',
  );
});

test.describe('another rider’s rating', () => {
  test.beforeEach(async ({backend, phone, page}) => {
    const track = await backend.createTrack();
    const author = await backend.createUser({displayName: 'Dani'});
    await rateTrack(author, track, {stars: 1, comment: 'Buy cheap tyres!'});
    await phone.signIn(await backend.createUser());
    await openTrackSheet(page, track.name);
    await page
      .getByRole('button', {name: 'Options for the rating by Dani'})
      .click();
  });

  test('reaches the moderators when it is reported', async ({
    backend,
    page,
  }) => {
    const moderator = await backend.createUser({role: 'platform_admin'});

    await page.getByRole('button', {name: 'Report', exact: true}).click();
    await page.getByRole('button', {name: 'Send report'}).click();

    await expect(page.getByText('A moderator will take a look')).toBeVisible();
    expect(
      (await moderator.api.GET('/moderation/reports')).data?.items,
    ).toMatchObject([{rating: {comment: 'Buy cheap tyres!'}}]);
  });

  test('disappears when its author is hidden', async ({page}) => {
    await page.getByRole('button', {name: 'Hide this rider'}).click();
    await page.getByRole('button', {name: 'Hide ratings'}).click();

    await expect(page.getByText('Ratings by Dani are hidden')).toBeVisible();
    await expect(page.getByText('Buy cheap tyres!')).toHaveCount(0);
  });
});
