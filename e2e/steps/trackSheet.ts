import {expect, type Locator, type Page} from '@playwright/test';
import {escapeRegExp} from 'lodash-es';

import type {Schemas} from '../../src/api/types';
import type {User} from '../support/Backend';

export function getTrackCard(page: Page, trackName: string): Locator {
  return page.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(trackName)},`),
  });
}

export function getTrackSheet(page: Page): Locator {
  return page.getByRole('dialog', {name: 'Track details'});
}

export function getTrackLink(track: {id: string}): string {
  return `berm://tracks/${track.id}`;
}

export async function openTrackSheet(page: Page, trackName: string) {
  await getTrackCard(page, trackName).click();
  const sheet = getTrackSheet(page);
  await expect(sheet.getByRole('heading', {name: trackName})).toBeVisible();
  return sheet;
}

export async function closeTrackSheet(page: Page) {
  const sheet = getTrackSheet(page);
  await sheet.getByRole('button', {name: 'Close', exact: true}).click();
  await expect(sheet).toBeHidden();
}

export async function rateTrack(
  user: User,
  track: {id: string},
  body: Schemas['RatingInput'],
) {
  const {error} = await user.api.PUT('/tracks/{track_id}/rating', {
    params: {path: {track_id: track.id}},
    body,
  });
  expect(error).toBeUndefined();
}
