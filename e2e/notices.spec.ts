import {pressButton} from './steps/controls';
import {
  CLOSURE,
  confirmSending,
  createOperator,
  fillClosure,
  openCompose,
  openInbox,
  openSentNotices,
  sendNotice,
} from './steps/notices';
import {expect, test} from './support/fixtures';

/** Signs in, and waits until the socket is ready for notices. */
async function signInForPush(phone, user) {
  const catchUp = phone.page.waitForResponse(/\/notices\/updates/);
  await phone.signIn(user);
  await catchUp;
}

async function signInWithAlerts(phone, user) {
  await signInForPush(phone, user);
  await openInbox(phone.page);
  await pressButton(phone.page, 'Turn on alerts');
}

function getNoticeRow(page, title = CLOSURE.title) {
  return page.getByRole('button', {name: title});
}

test('check 9: a closure notice is pushed to a second device and listed under Closure', async ({
  backend,
  page,
  phone,
  secondPhone,
}) => {
  const {operator} = await createOperator(backend);
  await signInWithAlerts(secondPhone, await backend.createUser());
  await phone.signIn(operator);

  await openCompose(page);
  await fillClosure(page);
  await confirmSending(page);

  await expect
    .poll(async () => (await secondPhone.getDeviceState()).alerts)
    .toMatchObject([
      {title: `Pinar Alto: ${CLOSURE.title}`, body: CLOSURE.body},
    ]);
  await expect(
    secondPhone.page.getByRole('tab', {name: 'Notices, 1 new'}),
  ).toBeVisible();
  await secondPhone.page.getByRole('radio', {name: 'Race'}).click();
  await expect(secondPhone.page.getByText('Nothing here yet')).toBeVisible();
  await secondPhone.page.getByRole('radio', {name: 'Closure'}).click();
  await expect(getNoticeRow(secondPhone.page)).toContainText(
    'Pinar Alto · Closure · 3.0 km',
  );
});

test('check 10: a fourth notice within 24 hours is refused', async ({
  backend,
  page,
  phone,
}) => {
  const {operator, track} = await createOperator(backend);
  await sendNotice(operator, track.id);
  await sendNotice(operator, track.id);
  await phone.signIn(operator);
  await openCompose(page);
  await expect(page.getByText('1 of 3 notices left')).toBeVisible();
  await fillClosure(page);
  await pressButton(page, 'Send to all riders');
  await sendNotice(operator, track.id);
  const response = page.waitForResponse(/\/tracks\/.+\/notices$/);

  await pressButton(page, 'Send');

  expect((await response).status()).toBe(429);
  await expect(page.getByText(/You can send the next one/)).toBeVisible();
  await expect(page.getByText('Daily notice limit reached')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Send to all riders'}),
  ).toBeDisabled();
});

test('a weekend closure and its end change the card of a rider with notifications off', async ({
  backend,
  page,
  phone,
  secondPhone,
}) => {
  const {operator} = await createOperator(backend);
  const rider = await backend.createUser({notificationsEnabled: false});
  await signInForPush(secondPhone, rider);
  const card = secondPhone.page.getByRole('button', {name: /^Pinar Alto/});
  await expect(card).not.toContainText('Closed');
  await phone.signIn(operator);

  await openCompose(page);
  await fillClosure(page);
  await page.getByRole('radio', {name: 'This weekend'}).click();
  await confirmSending(page);

  await expect(card).toContainText('Closed');

  await openSentNotices(page);
  await pressButton(page, 'End closure');
  await pressButton(page, 'End closure');

  await expect(card).not.toContainText('Closed');
});

test('ending a closure offers a prefilled "Open again" notice', async ({
  backend,
  page,
  phone,
}) => {
  const {operator, track} = await createOperator(backend);
  await sendNotice(operator, track.id);
  await phone.signIn(operator);
  await openSentNotices(page);

  await pressButton(page, 'End closure');
  await pressButton(page, 'End closure');
  await pressButton(page, 'Write notice');

  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
    'Open again',
  );
  await expect(page.getByText('2 of 3 notices left')).toBeVisible();
});

test('a withdrawal changes the inbox and the delivered notification', async ({
  backend,
  page,
  phone,
  secondPhone,
}) => {
  const {operator, track} = await createOperator(backend);
  await signInWithAlerts(secondPhone, await backend.createUser());
  await sendNotice(operator, track.id);
  await phone.signIn(operator);
  await openSentNotices(page);

  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Withdraw');

  await expect(getNoticeRow(secondPhone.page)).toContainText('Withdrawn');
  await expect
    .poll(() => secondPhone.getNotifications())
    .toMatchObject([{body: 'The track has withdrawn this notice.'}]);
});

test('a notification opens its track and counts as read', async ({
  backend,
  page,
  phone,
  secondPhone,
}) => {
  const {operator, track} = await createOperator(backend);
  await signInWithAlerts(secondPhone, await backend.createUser());
  await sendNotice(operator, track.id);

  await secondPhone.pressLatestNotification();

  await expect(secondPhone.page.getByRole('dialog')).toContainText(
    'Pinar Alto',
  );
  await phone.signIn(operator);
  await openSentNotices(page);
  await expect(page.getByText('Read by 1')).toBeVisible();
});

test('a notice sent while the app was closed alerts once', async ({
  backend,
  page,
  phone,
}) => {
  const {operator, track} = await createOperator(backend);
  await signInWithAlerts(phone, await backend.createUser());
  await sendNotice(operator, track.id, {title: 'Seen'});
  await expect.poll(() => phone.getNotifications()).toHaveLength(1);
  await page.goto('about:blank');
  await sendNotice(operator, track.id, {title: 'Missed'});

  await phone.openApp();

  await expect
    .poll(async () => (await phone.getDeviceState()).alerts)
    .toMatchObject([
      {title: 'Pinar Alto: Seen'},
      {title: 'Pinar Alto: Missed'},
    ]);
});

test('"Mark all read" clears the badge on the server too', async ({
  backend,
  page,
  phone,
}) => {
  const {operator, track} = await createOperator(backend);
  const rider = await backend.createUser();
  await sendNotice(operator, track.id);
  await phone.signIn(rider);
  await openInbox(page);

  await pressButton(page, 'Mark all read');

  await expect(
    page.getByRole('tab', {name: 'Notices', exact: true}),
  ).toBeVisible();
  await expect
    .poll(async () => (await rider.api.GET('/notices')).data.unreadCount)
    .toBe(0);
});

test('the inbox is readable after reopening the app offline', async ({
  backend,
  page,
  phone,
}) => {
  const {operator, track} = await createOperator(backend);
  const rider = await backend.createUser();
  await sendNotice(operator, track.id);
  await phone.signIn(rider);
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({indexedDB: true})),
    )
    .toContain(CLOSURE.body);

  await phone.goOffline();
  await phone.openApp();
  await openInbox(page);

  await expect(getNoticeRow(page)).toContainText(CLOSURE.body);
});
