import {confirmDialog, getButton, getField, openTab} from './steps/controls';
import {
  fillNewTrack,
  getCard,
  openAddTrack,
  openEditTrack,
  openPositionPicker,
  pasteCoordinates,
  readOwnTrack,
  setTime,
  signInOperator,
} from './steps/trackAdmin';
import {expect, test} from './support/fixtures';

test('a track goes from Add track through approval to another rider’s list', async ({
  page,
  phone,
  secondPhone,
  backend,
}) => {
  await phone.signIn(await backend.createUser());
  await secondPhone.signIn(await backend.createUser({role: 'platform_admin'}));

  await fillNewTrack(page, 'Cerro Negro');
  await getButton(page, 'Save').click();
  await openTab(page, 'My tracks');
  await expect(getCard(page, 'Cerro Negro')).toContainText('Pending');
  await openTab(page, 'Tracks');
  await expect(getButton(page, /^Cerro Negro/)).toContainText('Pending');
  await openTab(secondPhone.page, 'Moderation');
  await getButton(getCard(secondPhone.page, 'Cerro Negro'), 'Approve').click();
  await confirmDialog(secondPhone.page, 'Publish');
  await expect(secondPhone.page.getByText('No tracks to review')).toBeVisible();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await phone.signIn(await backend.createUser());

  await expect(getButton(page, /^Cerro Negro/)).toContainText('Nearest');
});

test('Add track stores every field', async ({page, phone, backend}) => {
  const user = await backend.createUser();
  await phone.signIn(user);

  await openAddTrack(page);
  await getField(page, 'Track name').fill('Cerro Negro');
  await page.getByRole('radio', {name: 'Enduro'}).click();
  await pasteCoordinates(page, '40.66, -3.77');
  await getField(page, 'Description').fill('Rocky loop');
  await getField(page, 'Price').fill('€20');
  await page.getByRole('switch', {name: 'Regular hours'}).click();
  await getButton(page, /^Saturday/).click();
  await getButton(page, 'Add hours').click();
  await getButton(page, 'Add session').click();
  await setTime(page, getButton(page, 'Closes 21:00'), '01:30');
  await getButton(page, 'Copy to other days').click();
  await page.getByRole('checkbox', {name: 'Sunday'}).click();
  await getButton(page, 'Copy').click();
  await getField(page, 'Note about the hours').fill('Dry days only');
  await page.getByRole('checkbox', {name: 'Workshop'}).click();
  await getField(page, 'Photographer').fill('Ana Ruiz');
  await getField(page, 'Phone').fill('+34 555 010 100');
  await getField(page, 'Email').fill('gate@example.com');
  await getField(page, 'Website').fill('cerro.example.com');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('status')).toContainText('Sent for approval');
  const track = await readOwnTrack(user);
  expect(track).toMatchObject({
    name: 'Cerro Negro',
    type: 'enduro',
    lat: 40.66,
    lng: -3.77,
    description: 'Rocky loop',
    priceText: '€20',
    hoursNote: 'Dry days only',
    services: ['workshop'],
    photographer: 'Ana Ruiz',
    phone: '+34 555 010 100',
    email: 'gate@example.com',
    website: 'https://cerro.example.com/',
  });
  expect(track.hours.filter(row => !row.closed)).toMatchObject([
    {weekday: 6, opens: '09:00', closes: '18:00'},
    {weekday: 6, opens: '19:00', closes: '01:30'},
    {weekday: 7, opens: '09:00', closes: '18:00'},
    {weekday: 7, opens: '19:00', closes: '01:30'},
  ]);
});

test('Add track names the tracks within 1 km before it saves', async ({
  page,
  phone,
  backend,
}) => {
  await backend.createTrack({name: 'Near Track', distanceKm: 0.9});
  await backend.createTrack({name: 'Far Track', distanceKm: 1.1});
  await phone.signIn(await backend.createUser());

  await openAddTrack(page);
  await getField(page, 'Track name').fill('Cerro Negro');
  await openPositionPicker(page);
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Use this position').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alertdialog')).toContainText('Near Track');
  await expect(page.getByRole('alertdialog')).not.toContainText('Far Track');
});

test('a retry after a lost answer creates one track', async ({
  page,
  phone,
  backend,
}) => {
  const user = await backend.createUser();
  await phone.signIn(user);
  await fillNewTrack(page, 'Cerro Negro');
  await page.route(
    `${backend.apiUrl}/tracks`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );

  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('status')).toContainText('Sent for approval');
  expect((await user.api.GET('/me/tracks')).data).toHaveLength(1);
});

test('a place search and a pin drop move the track', async ({
  page,
  phone,
  backend,
}) => {
  const {operator} = await signInOperator(phone, backend);

  await openEditTrack(page, 'Valle Rojo');
  await openPositionPicker(page);
  await page.getByRole('searchbox', {name: /^Town/}).fill('Toledo');
  await getButton(page, /^Toledo/).click();
  const townPosition = await page.getByText(/^39\.8\d+, /).innerText();
  await expect(
    page.getByRole('img', {name: 'Track position'}),
  ).toBeInViewport();
  await page
    .getByRole('group', {name: 'Map surface'})
    .click({position: {x: 60, y: 200}});
  await expect(page.getByText(townPosition)).toBeHidden();
  await getButton(page, 'Use this position').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('status')).toHaveText(/Track saved/);
  expect((await readOwnTrack(operator)).locality).toBe('Toledo');
});

test('an edit shows at once in My tracks and in the list', async ({
  page,
  phone,
  backend,
}) => {
  await signInOperator(phone, backend);

  await openEditTrack(page, 'Valle Rojo');
  await getField(page, 'Track name').fill('Valle Verde');
  await getButton(page, 'Save').click();

  await expect(getCard(page, 'Valle Verde')).toBeVisible();
  await openTab(page, 'Tracks');
  await expect(getButton(page, /^Valle Verde/)).toBeVisible();
});

test('a missing name is scrolled into view with its error', async ({
  page,
  phone,
  backend,
}) => {
  await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');

  await getField(page, 'Track name').clear();
  await getField(page, 'Website').fill('example.com');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Fill this in.')).toBeInViewport();
});

test('a field that the server refuses is scrolled into view', async ({
  page,
  phone,
  backend,
}) => {
  await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');

  await getField(page, 'Website').fill('ftp://example.com');
  await getField(page, 'Track name').fill('Valle Verde');
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^This doesn’t look right/)).toBeInViewport();
  await expect(getField(page, 'Track name')).toHaveValue('Valle Verde');
});

test('an outdated form keeps what was typed and merges the other save', async ({
  page,
  phone,
  backend,
}) => {
  const {operator, track} = await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');
  await operator.api.PUT('/tracks/{track_id}', {
    params: {path: {track_id: track.id}},
    body: {...(await readOwnTrack(operator)), priceText: '€30'},
  });

  await getField(page, 'Description').fill('New whoops');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/save again: Price\./)).toBeVisible();
  await expect(getField(page, 'Price')).toHaveValue('€30');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('status')).toHaveText(/Track saved/);
  expect(await readOwnTrack(operator)).toMatchObject({
    description: 'New whoops',
    priceText: '€30',
  });
});

test('closing an edited form asks first', async ({page, phone, backend}) => {
  await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');

  await page.getByRole('checkbox', {name: 'Bar'}).click();
  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Keep editing');

  await expect(page.getByRole('checkbox', {name: 'Bar'})).toBeChecked();
});

test('going offline disables Save and keeps the form', async ({
  page,
  phone,
  backend,
}) => {
  await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');
  await getField(page, 'Price').fill('€25');

  await phone.goOffline();

  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(page.getByText(/What you type stays here/)).toBeVisible();
  await expect(getField(page, 'Price')).toHaveValue('€25');
});

test('one tap confirms the details', async ({page, phone, backend}) => {
  await signInOperator(phone, backend);
  await openTab(page, 'My tracks');
  const row = getButton(page, /^Details are still right/);
  await expect(row).toContainText('Not confirmed yet');

  await row.click();

  await expect(row).toContainText('Last confirmed just now');
});
