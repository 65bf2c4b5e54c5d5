import type {Page} from '@playwright/test';

import {confirmDialog, getButton, getField, openTab} from './steps/controls';
import {
  getCard,
  openEditTrack,
  openModeratedTrack,
  openQueue,
  readOwnTrack,
} from './steps/trackAdmin';
import type {Backend} from './support/Backend';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

async function signInModerator(phone: Phone, backend: Backend) {
  await phone.signIn(await backend.createUser({role: 'platform_admin'}));
}

function createParams(track: {id: string}) {
  return {path: {track_id: track.id}};
}

async function createRating(backend: Backend, track: {id: string}) {
  const {api} = await backend.createUser();
  const params = createParams(track);
  await api.PUT('/tracks/{track_id}/rating', {
    params,
    body: {stars: 1, comment: 'Buy cheap tyres'},
  });
  const {data} = await api.GET('/tracks/{track_id}/ratings', {params});
  return data!.ownRating!;
}

async function openTrackList(page: Page) {
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', {name: 'Find a track'})).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Tracks');
}

test('a rejected track shows its reason and returns to the queue when resubmitted', async ({
  page,
  phone,
  secondPhone,
  backend,
}) => {
  const operator = await backend.createUser();
  await backend.createTrack({admin: operator, status: 'pending'});
  await signInModerator(secondPhone, backend);
  const moderatorPage = secondPhone.page;

  await openTab(moderatorPage, 'Moderation');
  await getButton(moderatorPage, 'Reject').click();
  await getField(moderatorPage, 'Reason').fill('Add a phone number.');
  await getButton(moderatorPage, 'Reject and send reason').click();
  await expect(moderatorPage.getByText('No tracks to review')).toBeVisible();
  const mail = await backend.waitForMail(operator.email);
  await phone.signIn(operator);
  await openTab(page, 'My tracks');
  await expect(getCard(page, 'Valle Rojo')).toContainText(
    'Add a phone number.',
  );
  await openEditTrack(page, 'Valle Rojo');
  await getField(page, 'Phone').fill('555 010 100');
  await getButton(page, 'Resubmit').click();
  await expect(getCard(page, 'Valle Rojo')).toContainText('Pending');
  await openTab(moderatorPage, 'Tracks');
  await openTab(moderatorPage, 'Moderation');

  expect(mail.text).toContain('Add a phone number.');
  await expect(getCard(moderatorPage, 'Valle Rojo')).toBeVisible();
});

test('an imported track goes through claim, approval and its first notice', async ({
  page,
  phone,
  secondPhone,
  backend,
}) => {
  await backend.importTracks('name,lat,lng\nMotoclub Sierra,40.66,-3.77\n');
  await phone.signIn(await backend.createUser());
  await signInModerator(secondPhone, backend);
  const moderatorPage = secondPhone.page;

  await getButton(page, /^Motoclub Sierra/).click();
  await getButton(page, /Is this your track/).click();
  await getField(page, 'Your role at the track').fill('Club secretary');
  await getButton(page, 'Send claim').click();
  await expect(page.getByText('Your claim is being reviewed')).toBeVisible();
  await openQueue(moderatorPage, 'Claims');
  const claimCard = getCard(moderatorPage, 'Motoclub Sierra');
  await expect(claimCard).toContainText('Club secretary');
  await getButton(claimCard, 'Approve').click();
  await confirmDialog(moderatorPage, 'Approve claim');
  await expect(moderatorPage.getByText('No claims')).toBeVisible();
  await phone.openApp();
  await openTab(page, 'My tracks');
  await getButton(page, 'Send notice').click();
  await page.getByRole('radio', {name: 'Race'}).click();
  await getField(page, 'Title').fill('Club race on Sunday');
  await getField(page, 'Message').fill('Gates open at eight.');
  await getButton(page, 'Send to all riders').click();
  await confirmDialog(page, 'Send');
  await openTab(moderatorPage, 'Notices');

  await expect(moderatorPage.getByText('Club race on Sunday')).toBeVisible();
});

test('a rejected claim leaves the track without an administrator', async ({
  page,
  phone,
  backend,
}) => {
  const claimant = await backend.createUser();
  await claimant.api.POST('/tracks/{track_id}/claims', {
    params: createParams(await backend.createTrack()),
    body: {message: 'It is mine', contact: '555 010 100'},
  });
  await signInModerator(phone, backend);

  await openQueue(page, 'Claims');
  await getButton(page, 'Reject').click();
  await confirmDialog(page, 'Reject claim');

  await expect(page.getByText('No claims')).toBeVisible();
  expect((await claimant.api.GET('/me/tracks')).data).toEqual([]);
});

test('approving from the review lowers the tab’s badge', async ({
  page,
  phone,
  backend,
}) => {
  const description = 'Deep sand';
  await backend.createTrack({status: 'pending', description});
  await backend.createTrack({status: 'pending', name: 'Mini Dunas'});
  await signInModerator(phone, backend);

  await openTab(page, 'Moderation, 2 new');
  await getButton(page, /^Valle Rojo/).click();
  await expect(page.getByText(description)).toBeVisible();
  await getButton(page, 'Approve').click();
  await confirmDialog(page, 'Publish');
  await expect(getButton(page, 'Send notice')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(
    page.getByRole('tab', {name: 'Moderation, 1 new'}),
  ).toBeVisible();
});

test('archiving a track reported as closed removes it from the list', async ({
  page,
  phone,
  backend,
}) => {
  const rider = await backend.createUser();
  await rider.api.POST('/tracks/{track_id}/reports', {
    params: createParams(await backend.createTrack()),
    body: {reason: 'closed_for_good'},
  });
  await backend.createTrack({name: 'Mini Dunas', distanceKm: 9});
  await signInModerator(phone, backend);

  await openQueue(page, 'Reports');
  await getButton(page, 'Archive').click();
  await confirmDialog(page, 'Archive track');
  await expect(page.getByText('No reports')).toBeVisible();
  await openTab(page, 'Tracks');

  await expect(getButton(page, /^Mini Dunas/)).toContainText('Nearest');
  await expect(getButton(page, /^Valle Rojo/)).toBeHidden();
});

test('a restored track returns to the list', async ({page, phone, backend}) => {
  await backend.createTrack({status: 'archived'});
  await signInModerator(phone, backend);

  await openModeratedTrack(page, 'Valle Rojo');
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Archive')).toBeVisible();
  await openTrackList(page);

  await expect(getButton(page, /^Valle Rojo/)).toContainText('Nearest');
});

test('a moderator edits another user’s track', async ({
  page,
  phone,
  backend,
}) => {
  await backend.createTrack({admin: await backend.createUser()});
  await signInModerator(phone, backend);

  await openModeratedTrack(page, 'Valle Rojo');
  await getButton(page, 'Edit').click();
  await getField(page, 'Track name').fill('Valle Rojo MX');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText(/Track saved/);
  await openTrackList(page);

  await expect(getButton(page, /^Valle Rojo MX/)).toBeVisible();
});

test('an administrator is assigned by email', async ({
  page,
  phone,
  backend,
}) => {
  const user = await backend.createUser({displayName: 'Marta Gil'});
  await backend.createTrack();
  await signInModerator(phone, backend);

  await openModeratedTrack(page, 'Valle Rojo');
  await getField(page, 'Add an administrator by email').fill(user.email);
  await getButton(page, 'Add administrator').click();

  await expect(getButton(page, 'Remove Marta Gil')).toBeVisible();
  expect((await readOwnTrack(user)).name).toBe('Valle Rojo');
});

test('removing the last administrator flags the track', async ({
  page,
  phone,
  backend,
}) => {
  await backend.createTrack({admin: await backend.createUser()});
  await signInModerator(phone, backend);

  await openModeratedTrack(page, 'Valle Rojo');
  await getButton(page, 'Remove Alex Rider').click();
  await confirmDialog(page, 'Remove administrator');
  await expect(page.getByText(/^Nobody runs this track/)).toBeVisible();
  await openTrackList(page);
  await openTab(page, 'Moderation');
  await getButton(page, /^Without an administrator/).click();

  await expect(getCard(page, 'Valle Rojo')).toContainText('administrator left');
});

test('hiding a reported rating closes the report and updates the count', async ({
  page,
  phone,
  backend,
}) => {
  const operator = await backend.createUser();
  const track = await backend.createTrack({admin: operator});
  const rating = await createRating(backend, track);
  await operator.api.POST('/ratings/{rating_id}/reports', {
    params: {path: {rating_id: rating.id}},
    body: {},
  });
  await signInModerator(phone, backend);

  await openQueue(page, 'Reports');
  await getButton(page, 'Hide rating').click();

  await expect(page.getByText('No reports')).toBeVisible();
  expect((await readOwnTrack(operator)).ratingCount).toBe(0);
});

test('an unhidden rating counts again', async ({page, phone, backend}) => {
  const operator = await backend.createUser();
  await createRating(backend, await backend.createTrack({admin: operator}));
  await signInModerator(phone, backend);
  await openModeratedTrack(page, 'Valle Rojo');
  await getButton(page, /^Ratings/).click();
  await getButton(page, 'Hide rating').click();

  await getButton(page, 'Unhide rating').click();

  await expect(getButton(page, 'Hide rating')).toBeVisible();
  expect((await readOwnTrack(operator)).ratingCount).toBe(1);
});

test('a rider has no Moderation tab and sends no moderation request', async ({
  page,
  phone,
  backend,
}) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await phone.signIn(await backend.createUser());
  await openTab(page, 'Settings');

  await expect(page.getByRole('tab', {name: /^Moderation/})).toBeHidden();
  expect(requestUrls.filter(url => url.includes('/moderation'))).toEqual([]);
});
