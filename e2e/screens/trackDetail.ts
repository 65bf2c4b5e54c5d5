import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';
import {addDays, formatISO} from 'date-fns';

import {createDailyHours} from '../../dev/testing/trackFactories';
import type {Backend} from '../support/Backend';
import type {Phone} from '../support/Phone';
import {expect, scene} from '../support/scenes';
import {
  getTrackCard,
  getTrackLink,
  getTrackSheet,
  openTrackSheet,
  rateTrack,
} from '../steps/trackSheet';

const LONG_TEXT =
  'Deep sand, a long whoops section and friendly marshals. '.repeat(60);
const LONG_NAME =
  'Circuito Municipal de Motocross y Escuela de Pilotos Nuestra Señora de la Sierra';

async function openSeedTrack(backend: Backend, phone: Phone) {
  await phone.signIn(await backend.getSeedUser('rider'));
  return openTrackSheet(phone.page, 'Valle Rojo');
}

async function openLinkedTrack(
  phone: Phone,
  track: {id: string; name: string},
) {
  await phone.openLink(getTrackLink(track));
  const sheet = getTrackSheet(phone.page);
  await expect(sheet.getByRole('heading', {name: track.name})).toBeVisible();
  await expect(sheet.getByRole('progressbar')).toHaveCount(0);
  return sheet;
}

async function openImportedTrack(backend: Backend, phone: Phone) {
  const track = await backend.createTrack({
    name: 'MSC Groß Schwiesow',
    distanceKm: 1234.5,
  });
  await phone.signIn(await backend.getSeedUser('rider'));
  return openLinkedTrack(phone, track);
}

async function openLongTrack(backend: Backend, phone: Phone) {
  const admin = await backend.createUser();
  const author = await backend.createUser({
    displayName: 'Maximiliano Fernández de la Torre y Soto',
  });
  const track = await backend.createTrack({
    admin,
    name: LONG_NAME,
    distanceKm: 1234.5,
    description: LONG_TEXT.slice(0, 3000),
    priceText: LONG_TEXT.slice(0, 200),
    hours: [
      ...createDailyHours('09:00-13:30'),
      ...createDailyHours('16:00-20:00'),
    ],
    hoursNote: 'Guests on alternate Sundays.',
    phone: '+34 555 010 100',
    email: 'reservas.escueladepilotos@circuitomunicipal.example.com',
    website: 'https://www.circuitomunicipal.example.com/escuela/horarios',
  });
  await rateTrack(author, track, {stars: 4, comment: LONG_TEXT.slice(0, 500)});
  const today = new Date();
  await admin.api.POST('/tracks/{track_id}/notices', {
    params: {path: {track_id: track.id}},
    body: {
      id: randomUUID(),
      category: 'closure',
      title: 'Closed while we rebuild the start straight and the paddock',
      body: LONG_TEXT.slice(0, 200),
      firstDay: formatISO(addDays(today, 2), {representation: 'date'}),
      lastDay: formatISO(addDays(today, 4), {representation: 'date'}),
    },
  });
  await phone.signIn(await backend.getSeedUser('rider'));
  return openLinkedTrack(phone, track);
}

/** Puts the section just below the sheet's toolbar. */
async function scrollToSection(page: Page, name: string) {
  await getTrackSheet(page)
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => {
      heading.style.scrollMarginTop = '76px';
      heading.scrollIntoView();
    });
}

async function openRatingForm(backend: Backend, phone: Phone) {
  const sheet = await openImportedTrack(backend, phone);
  await sheet.getByRole('button', {name: 'Rate this track'}).click();
  await expect(phone.page.getByRole('radio', {name: '1 star'})).toBeVisible();
}

scene('sheet', async ({backend, phone}) => {
  const sheet = await openSeedTrack(backend, phone);
  await expect(sheet.getByText(/red loam/)).toBeVisible();
});

scene('sheet hours', async ({backend, phone, page}) => {
  const sheet = await openSeedTrack(backend, phone);
  await sheet
    .getByRole('button', {name: /^(Today|Usual opening hours)/})
    .click();
  await scrollToSection(page, 'Info');
});

scene('sheet contact and video', async ({backend, phone, page}) => {
  const sheet = await openSeedTrack(backend, phone);
  await expect(sheet.getByRole('button', {name: /^Play/})).toBeVisible();
  await scrollToSection(page, 'Contact');
});

scene('sheet video failure', async ({backend, phone, page}) => {
  const sheet = await openSeedTrack(backend, phone);
  await phone.failRequests('GET /media/*');
  await sheet.getByRole('button', {name: /^Play/}).click();
  await expect(sheet.getByText('Video unavailable')).toBeVisible();
  await scrollToSection(page, 'Contact');
});

scene('sheet ratings', async ({backend, phone, page}) => {
  const sheet = await openSeedTrack(backend, phone);
  await sheet
    .getByRole('button', {name: /^Options for/})
    .first()
    .click();
  await scrollToSection(page, 'Ratings');
});

scene('sheet end for an administrator', async ({backend, phone, page}) => {
  await phone.signIn(await backend.getSeedUser('operator'));
  const sheet = await openTrackSheet(page, 'Pinar Alto');
  await expect(sheet.getByText(/^Details confirmed/)).toBeVisible();
  await expect(sheet.getByRole('progressbar')).toHaveCount(0);
  await scrollToSection(page, 'About this listing');
});

scene('sheet loading', async ({backend, phone}) => {
  await phone.holdRequests('GET /tracks/*');
  await openSeedTrack(backend, phone);
});

scene('sheet error', async ({backend, phone}) => {
  await phone.failRequests('GET /tracks/*');
  const sheet = await openSeedTrack(backend, phone);
  await expect(sheet.getByRole('button', {name: 'Retry'})).toBeVisible();
});

scene('sheet offline', async ({backend, phone, page}) => {
  await phone.signIn(await backend.getSeedUser('rider'));
  await expect(getTrackCard(page, 'Valle Rojo')).toBeVisible();
  await phone.goOffline();
  await openTrackSheet(page, 'Valle Rojo');
});

scene('sheet offline actions', async ({backend, phone, page}) => {
  await openImportedTrack(backend, phone);
  await phone.goOffline();
  await expect(page.getByText('Rating needs a connection')).toBeVisible();
  await scrollToSection(page, 'Ratings');
});

scene('sheet of an imported track', async ({backend, phone}) => {
  await openImportedTrack(backend, phone);
});

scene('sheet with long texts', async ({backend, phone}) => {
  await openLongTrack(backend, phone);
});

scene(
  'sheet with long contact details and ratings',
  async ({backend, phone, page}) => {
    await openLongTrack(backend, phone);
    await scrollToSection(page, 'Contact');
  },
);

for (const status of ['pending', 'archived'] as const) {
  scene(`sheet of a track that is ${status}`, async ({backend, phone}) => {
    const admin = await backend.getSeedUser('operator');
    const track = await backend.createTrack({admin, status, name: 'La Solana'});
    await phone.signIn(admin);
    await openLinkedTrack(phone, track);
  });
}

scene('link loading', async ({backend, phone, page}) => {
  await phone.signIn(await backend.getSeedUser('rider'));
  await phone.holdRequests('GET /tracks/*');
  await phone.openLink(getTrackLink({id: randomUUID()}));
  await expect(getTrackSheet(page).getByRole('progressbar')).toBeVisible();
});

scene('link not found', async ({backend, phone, page}) => {
  await phone.signIn(await backend.getSeedUser('rider'));
  await phone.openLink(getTrackLink({id: randomUUID()}));
  await expect(page.getByText('This track isn’t listed')).toBeVisible();
});

scene('rate track without stars', async ({backend, phone, page}) => {
  await openRatingForm(backend, phone);
  await page.getByRole('button', {name: 'Save rating'}).click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
});

scene('rate track offline', async ({backend, phone, page}) => {
  await openRatingForm(backend, phone);
  await page.getByRole('radio', {name: '5 stars'}).click();
  await phone.goOffline();
  await expect(page.getByRole('button', {name: 'Save rating'})).toBeDisabled();
});

scene('edit rating', async ({backend, phone, page}) => {
  const rider = await backend.getSeedUser('rider');
  const track = await backend.createTrack({name: 'La Solana'});
  await rateTrack(rider, track, {
    stars: 4,
    comment: 'Perfect dirt after the rain.',
  });
  await phone.signIn(rider);
  await openLinkedTrack(phone, track);
  await page.getByRole('button', {name: 'Edit your rating'}).click();
  await expect(page.getByRole('radio', {name: '4 stars'})).toBeChecked();
});

scene('claim track', async ({backend, phone, page}) => {
  const sheet = await openImportedTrack(backend, phone);
  await sheet.getByRole('button', {name: 'Is this your track?'}).click();
  await expect(page.getByRole('button', {name: 'Send claim'})).toBeVisible();
});

scene('report track', async ({backend, phone, page}) => {
  const sheet = await openImportedTrack(backend, phone);
  await sheet.getByRole('button', {name: 'Report a problem'}).click();
  await page.getByRole('radio', {name: 'Wrong position'}).click();
});

scene('report rating', async ({backend, phone, page}) => {
  const sheet = await openLongTrack(backend, phone);
  await sheet.getByRole('button', {name: /^Options for/}).click();
  await sheet.getByRole('button', {name: 'Report', exact: true}).click();
  await expect(page.getByRole('button', {name: 'Send report'})).toBeVisible();
});
