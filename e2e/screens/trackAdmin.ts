import type {Locator} from '@playwright/test';

import {getButton, getField, openTab} from '../steps/controls';
import {
  choosePhoto,
  chooseVideo,
  downloadSeedMedia,
  getCard,
  openAddTrack,
  openEditTrack,
  openPositionPicker,
  pasteCoordinates,
  setTime,
} from '../steps/trackAdmin';
import type {Backend} from '../support/Backend';
import {expect, scene} from '../support/scenes';

const LONG_NAME = 'Circuito Internacional '.repeat(4).slice(0, 80);

async function scrollToTop(locator: Locator) {
  await locator.evaluate(element => element.scrollIntoView());
}

async function getOperatorTrack(backend: Backend) {
  const {api} = await backend.getSeedUser('operator');
  const {data} = await api.GET('/me/tracks');
  return {api, ...data!.find(({track}) => track.name === 'Pinar Alto')!};
}

scene.beforeEach(async ({phone, backend}) => {
  await phone.signIn(await backend.getSeedUser('operator'));
});

scene('my tracks', async ({page}) => {
  await openTab(page, 'My tracks');
  await expect(getCard(page, 'Pinar Alto')).toBeVisible();
});

scene('my tracks unpublished', async ({page}) => {
  await openTab(page, 'My tracks');
  await scrollToTop(getCard(page, 'Pinar Alto Kids'));
});

scene('my tracks with a long name', async ({page, phone, backend}) => {
  const {track} = await getOperatorTrack(backend);
  await phone.answerRequests('GET /me/tracks', [
    {
      track: {...track, name: LONG_NAME, photoKey: null, ratingCount: 0},
      followerCount: 12_345,
      lastNoticeReadCount: 987_654,
    },
  ]);
  await openTab(page, 'My tracks');
  await expect(getCard(page, LONG_NAME)).toBeVisible();
});

scene('my tracks loading', async ({page, phone}) => {
  await phone.holdRequests('GET /me/tracks');
  await openTab(page, 'My tracks');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

scene('my tracks empty', async ({page, phone}) => {
  await phone.answerRequests('GET /me/tracks', []);
  await openTab(page, 'My tracks');
  await expect(page.getByText('No tracks yet')).toBeVisible();
});

scene('my tracks error', async ({page, phone}) => {
  await phone.failRequests('GET /me/tracks');
  await openTab(page, 'My tracks');
  await expect(getButton(page, 'Retry')).toBeVisible();
});

scene('my tracks offline', async ({page, phone}) => {
  await openTab(page, 'My tracks');
  await expect(getCard(page, 'Pinar Alto')).toBeVisible();
  await phone.goOffline();
  await expect(getButton(page, 'Send notice')).toBeDisabled();
});

scene('add track', async ({page}) => {
  await openAddTrack(page);
});

scene('add track with errors', async ({page}) => {
  await openAddTrack(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Set the track’s position.')).toBeVisible();
});

scene('add track near others', async ({page}) => {
  await openAddTrack(page);
  await pasteCoordinates(page, '40.71, -3.755');
  await expect(page.getByText('Already listed within 1 km')).toBeVisible();
  await scrollToTop(page.getByRole('heading', {name: 'Position', exact: true}));
});

scene('position picker', async ({page}) => {
  await openEditTrack(page, 'Pinar Alto');
  await openPositionPicker(page);
  await expect(getButton(page, 'Use this position')).toBeEnabled();
});

scene('position picker searching', async ({page}) => {
  await openAddTrack(page);
  await openPositionPicker(page);
  await page.getByRole('searchbox', {name: 'Town or coordinates'}).fill('Alc');
  await expect(getButton(page, /^Alcorcón/)).toBeVisible();
});

scene('edit track', async ({page}) => {
  await openEditTrack(page, 'Pinar Alto');
});

scene('edit track loading', async ({page, phone}) => {
  await phone.holdRequests('GET /tracks/*');
  await openTab(page, 'My tracks');
  await getButton(getCard(page, 'Pinar Alto'), 'Edit').click();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

scene('edit track rejected', async ({page}) => {
  await openEditTrack(page, 'Pinar Alto Oval');
});

scene('edit track media', async ({page}) => {
  await openEditTrack(page, 'Pinar Alto');
  await scrollToTop(page.getByRole('heading', {name: 'Photo and video'}));
});

scene('edit track hours', async ({page}) => {
  await openEditTrack(page, 'Pinar Alto');
  await getButton(page, /^Saturday/).click();
  await getButton(page, 'Add session').click();
  await setTime(page, getButton(page, /^Closes/).last(), '01:00');
  await scrollToTop(page.getByRole('heading', {name: 'Opening hours'}));
});

scene('edit track copying hours', async ({page}) => {
  await openEditTrack(page, 'Pinar Alto');
  await getButton(page, /^Saturday/).click();
  await getButton(page, 'Copy to other days').click();
  await page.getByRole('checkbox', {name: 'Sunday'}).click();
  await scrollToTop(getButton(page, /^Friday/));
});

scene('edit track contact offline', async ({page, phone}) => {
  await openEditTrack(page, 'Pinar Alto');
  await phone.goOffline();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await scrollToTop(page.getByRole('heading', {name: 'Services'}));
});

scene('edit track conflict', async ({page, backend}) => {
  const {api, track} = await getOperatorTrack(backend);
  await openEditTrack(page, 'Pinar Alto');
  await api.PUT('/tracks/{track_id}', {
    params: {path: {track_id: track.id}},
    body: {...track, priceText: '€18 a day'},
  });
  await getField(page, 'Track name').fill('Pinar Alto Enduro');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Someone else saved/)).toBeVisible();
});

scene('edit track uploading', async ({page, phone, backend}) => {
  await openEditTrack(page, 'Pinar Alto');
  await phone.holdRequests('POST /tracks/*/video');
  await chooseVideo(page, await downloadSeedMedia(backend, 'videoKey'));
  await expect(getButton(page, 'Replace video')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Cancel upload')).toBeVisible();
});

scene('edit track upload failed', async ({page, phone, backend}) => {
  await openEditTrack(page, 'Pinar Alto');
  await phone.abortRequests('POST /tracks/*/photo');
  await choosePhoto(page, await downloadSeedMedia(backend, 'photoKey'));
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
});
