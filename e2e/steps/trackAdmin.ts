import {expect, type Locator, type Page} from '@playwright/test';

import {getButton, getField, openTab} from './controls';
import type {Backend, User} from '../support/Backend';
import type {Phone} from '../support/Phone';

/** A card in My tracks or in a moderation list. */
export function getCard(page: Page, name: string) {
  return page.getByRole('article', {name, exact: true});
}

export async function openAddTrack(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Add track/).click();
  await expect(getField(page, 'Track name')).toBeVisible();
}

export async function openEditTrack(page: Page, name: string) {
  await openTab(page, 'My tracks');
  await getButton(getCard(page, name), /^Edit/).click();
  await expect(getField(page, 'Track name')).toHaveValue(name);
}

export async function openPositionPicker(page: Page) {
  await getButton(page, /^(Set|Change) position/).click();
}

export async function pasteCoordinates(page: Page, text: string) {
  await openPositionPicker(page);
  await page.getByRole('searchbox', {name: 'Town or coordinates'}).fill(text);
  await getButton(page, /^Use these coordinates/).click();
  await getButton(page, 'Use this position').click();
}

/** Opens Add track and fills in its required fields. */
export async function fillNewTrack(page: Page, name: string) {
  await openAddTrack(page);
  await getField(page, 'Track name').fill(name);
  await pasteCoordinates(page, '40.66, -3.77');
}

export async function setTime(page: Page, button: Locator, time: string) {
  await button.click();
  const picker = page.getByRole('dialog', {name: /Opens|Closes/});
  await picker.locator('input').fill(time);
  await getButton(picker, 'OK').click();
}

async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: {name: string; mimeType: string; buffer: Buffer},
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}

/** Chooses a screenshot, unless `buffer` gives the file's content. */
export async function choosePhoto(page: Page, buffer?: Buffer) {
  await chooseFile(page, /^(Add|Replace) photo/, {
    name: 'track.png',
    mimeType: 'image/png',
    buffer: buffer ?? (await page.screenshot()),
  });
}

export async function chooseVideo(page: Page, buffer: Buffer) {
  await chooseFile(page, /^(Add|Replace) video/, {
    name: 'lap.mp4',
    mimeType: 'video/mp4',
    buffer,
  });
}

export async function downloadSeedMedia(
  backend: Backend,
  keyName: 'photoKey' | 'videoKey',
) {
  const {api} = await backend.getSeedUser('rider');
  const {data: catalog} = await api.GET('/tracks');
  const {id} = catalog!.tracks.find(({name}) => name === 'Valle Rojo')!;
  const {data: track} = await api.GET('/tracks/{track_id}', {
    params: {path: {track_id: id}},
  });
  const response = await fetch(`${backend.apiUrl}/media/${track![keyName]}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function openQueue(page: Page, name: string) {
  await openTab(page, 'Moderation');
  await page.getByRole('radio', {name: new RegExp(`^${name}`)}).click();
}

export async function openFindTrack(page: Page) {
  await openTab(page, 'Moderation');
  await getButton(page, 'Find a track').click();
}

export async function openModeratedTrack(page: Page, name: string) {
  await openFindTrack(page);
  await page.getByRole('searchbox', {name: 'Track name or town'}).fill(name);
  await getCard(page, name).getByRole('button').click();
  await expect(getButton(page, 'View as a rider')).toBeVisible();
}

/** Creates the published track Valle Rojo, and signs its administrator in. */
export async function signInOperator(phone: Phone, backend: Backend) {
  const operator = await backend.createUser();
  const track = await backend.createTrack({admin: operator});
  await phone.signIn(operator);
  return {operator, track};
}

/** The stored details of the user's first track. */
export async function readOwnTrack(user: User) {
  const {data} = await user.api.GET('/me/tracks');
  return data![0].track;
}
