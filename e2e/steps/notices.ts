import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import {openTab, pressButton} from './controls';
import {unwrap} from '../../src/api/errors';
import type {Schemas} from '../../src/api/types';
import type {Backend, User} from '../support/Backend';

export const CLOSURE = {
  category: 'closure',
  title: 'Closed this weekend',
  body: 'The lower loop is flooded after last night’s storm. We’ll post again on Monday.',
} as const;

/** Creates an operator and their published track, Pinar Alto. */
export async function createOperator(backend: Backend) {
  const operator = await backend.createUser();
  const track = await backend.createTrack({
    name: 'Pinar Alto',
    admin: operator,
  });
  return {operator, track};
}

export function sendNotice(
  sender: User,
  trackId: string,
  fields: Partial<Schemas['NoticeCreate']> = {},
) {
  return unwrap(
    sender.api.POST('/tracks/{track_id}/notices', {
      params: {path: {track_id: trackId}},
      body: {id: randomUUID(), ...CLOSURE, ...fields},
    }),
  );
}

export async function openInbox(page: Page) {
  await openTab(page, 'Notices');
}

export async function openCompose(page: Page) {
  await openTab(page, 'My tracks');
  await page.getByRole('button', {name: 'Send notice'}).click();
}

export async function openSentNotices(page: Page) {
  await openTab(page, 'My tracks');
  await page.getByRole('button', {name: 'Sent notices'}).click();
}

export async function fillClosure(page: Page) {
  await page.getByRole('radio', {name: 'Closure'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill(CLOSURE.title);
  await page.getByRole('textbox', {name: 'Message'}).fill(CLOSURE.body);
}

export async function confirmSending(page: Page) {
  await pressButton(page, 'Send to all riders');
  await pressButton(page, 'Send');
}
