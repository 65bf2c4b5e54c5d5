import {addDays, lightFormat} from 'date-fns';

import {pressButton} from '../steps/controls';
import {
  CLOSURE,
  confirmSending,
  createOperator,
  fillClosure,
  openCompose,
  openInbox,
  openSentNotices,
  sendNotice,
} from '../steps/notices';
import {expect, scene} from '../support/scenes';

const SENT_NOTICES = 'GET /tracks/*/sent-notices';

function getIsoDate(dayOffset) {
  return lightFormat(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

async function signInAsOperator(backend, phone, notices = []) {
  const {operator, track} = await createOperator(backend);
  for (const fields of notices) {
    await sendNotice(operator, track.id, fields);
  }
  await phone.signIn(operator);
}

const THREE_NOTICES = [
  {
    category: 'race',
    title: 'Night series, round 3',
    body: 'Entries close on Thursday. Classes from 65 cc to Open.',
  },
  {
    category: 'condition',
    title: 'Freshly graded for Saturday',
    body: 'Ripped deep and watered. Gates open at 09:00.',
  },
  {...CLOSURE, firstDay: getIsoDate(5), lastDay: getIsoDate(6)},
];

scene.describe('inbox', () => {
  scene('inbox filled', async ({backend, page, phone}) => {
    await phone.signIn(await backend.getSeedUser('rider'));
    await openInbox(page);
    await pressButton(page, 'Turn on alerts');
    await expect(page.getByText('Tracks you follow')).toBeVisible();
  });

  scene(
    'inbox with long and withdrawn notices',
    async ({backend, page, phone}) => {
      const operator = await backend.createUser();
      const track = await backend.createTrack({
        name: 'Circuito Permanente de Motocross y Enduro Sierra de Guadarrama Los Molinos Norte',
        distanceKm: 1234.5,
        admin: operator,
      });
      await sendNotice(operator, track.id, {
        title: 'Closed for the winter while we rebuild the whole start area',
        body: CLOSURE.body.repeat(6),
        firstDay: getIsoDate(1),
      });
      const {id} = await sendNotice(operator, track.id, THREE_NOTICES[0]);
      await operator.api.POST('/notices/{notice_id}/withdrawal', {
        params: {path: {notice_id: id}},
      });
      await phone.signIn(operator);
      await openInbox(page);
      await pressButton(page, 'Not now');
    },
  );

  scene(
    'inbox empty with the alerts prompt',
    async ({backend, page, phone}) => {
      await phone.signIn(await backend.createUser());
      await openInbox(page);
      await expect(page.getByText('No notices yet')).toBeVisible();
    },
  );

  scene('inbox empty category', async ({backend, page, phone}) => {
    await phone.signIn(await backend.createUser({notificationsEnabled: false}));
    await openInbox(page);
    await page.getByRole('radio', {name: 'Race'}).click();
    await expect(page.getByText('Nothing here yet')).toBeVisible();
  });

  scene('inbox loading', async ({backend, page, phone}) => {
    await phone.holdRequests('GET /notices');
    await phone.signIn(await backend.createUser());
    await openInbox(page);
  });

  scene('inbox error', async ({backend, page, phone}) => {
    await phone.failRequests('GET /notices');
    await phone.signIn(await backend.createUser());
    await openInbox(page);
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  });

  scene('inbox offline', async ({backend, page, phone}) => {
    await phone.signIn(await backend.getSeedUser('rider'));
    await openInbox(page);
    await pressButton(page, 'Not now');
    await phone.goOffline();
  });
});

scene.describe('compose', () => {
  scene('compose empty', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await openCompose(page);
    await expect(page.getByText('3 of 3 notices left')).toBeVisible();
  });

  scene('compose invalid', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await openCompose(page);
    await page.getByRole('textbox', {name: 'Title'}).fill(CLOSURE.body);
    await pressButton(page, 'Send to all riders');
  });

  scene('compose closure', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await openCompose(page);
    await fillClosure(page);
    await page.getByRole('radio', {name: 'This weekend'}).click();
    await page.getByText('Preview').evaluate(title => title.scrollIntoView());
  });

  scene('compose confirmation', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await openCompose(page);
    await fillClosure(page);
    await pressButton(page, 'Send to all riders');
  });

  scene('compose error', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await phone.abortRequests('POST /tracks/*/notices');
    await openCompose(page);
    await fillClosure(page);
    await confirmSending(page);
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  });

  scene('compose limit reached', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone, THREE_NOTICES);
    await openCompose(page);
    await expect(page.getByText('Daily notice limit reached')).toBeVisible();
  });

  scene('compose offline', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await openCompose(page);
    await phone.goOffline();
  });
});

scene.describe('sent notices', () => {
  scene('sent filled', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone, THREE_NOTICES);
    await openSentNotices(page);
    await expect(page.getByRole('button', {name: 'End closure'})).toBeVisible();
  });

  scene('sent reopening offer', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone, [CLOSURE]);
    await openSentNotices(page);
    await pressButton(page, 'End closure');
    await pressButton(page, 'End closure');
    await expect(
      page.getByRole('button', {name: 'Write notice'}),
    ).toBeVisible();
  });

  scene('sent empty', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await openSentNotices(page);
    await expect(page.getByText('No notices sent yet')).toBeVisible();
  });

  scene('sent loading', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await phone.holdRequests(SENT_NOTICES);
    await openSentNotices(page);
  });

  scene('sent error', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone);
    await phone.failRequests(SENT_NOTICES);
    await openSentNotices(page);
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  });

  scene('sent offline', async ({backend, page, phone}) => {
    await signInAsOperator(backend, phone, THREE_NOTICES);
    await openSentNotices(page);
    await expect(page.getByText(CLOSURE.title).last()).toBeVisible();
    await phone.goOffline();
  });
});
