import {randomUUID} from 'node:crypto';

import {expect, test} from './support/fixtures';
import {getTrackLink, getTrackSheet, openTrackSheet} from './steps/trackSheet';

test('shares a page that links back to the track', async ({
  backend,
  phone,
  page,
  secondPhone,
}) => {
  const track = await backend.createTrack();
  await phone.signIn(await backend.createUser());
  const sheet = await openTrackSheet(page, track.name);

  await sheet.getByRole('button', {name: 'Share'}).click();
  const [sharedUrl] = (await phone.getDeviceState()).sharedUrls;
  await secondPhone.page.goto(sharedUrl);

  await expect(
    secondPhone.page.getByRole('link', {name: 'Open in Berm'}),
  ).toHaveAttribute('href', getTrackLink(track));
});

test('opens the linked track after sign-in', async ({backend, phone, page}) => {
  const track = await backend.createTrack();
  const rider = await backend.createUser();
  await phone.openApp(getTrackLink(track));

  await page.getByLabel('Email').fill(rider.email);
  await page.getByLabel('Password', {exact: true}).fill(rider.password);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.getByRole('button', {name: 'Use my location'}).click();

  await expect(
    getTrackSheet(page).getByRole('heading', {name: track.name}),
  ).toBeVisible();
});

test('replaces the open track with the linked one', async ({
  backend,
  phone,
  page,
}) => {
  const openTrack = await backend.createTrack();
  const linkedTrack = await backend.createTrack({
    name: 'Pinar Alto',
    distanceKm: 12,
  });
  await phone.signIn(await backend.createUser());
  const sheet = await openTrackSheet(page, openTrack.name);

  await phone.openLink(getTrackLink(linkedTrack));

  await expect(sheet.getByRole('heading', {name: 'Pinar Alto'})).toBeVisible();
});

test('says that an unknown track is not listed', async ({
  backend,
  phone,
  page,
}) => {
  await phone.signIn(await backend.createUser());

  await phone.openLink(getTrackLink({id: randomUUID()}));

  await expect(page.getByText('This track isn’t listed')).toBeVisible();
});
