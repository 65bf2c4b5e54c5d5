import {getField, pressButton} from './steps/controls';
import {
  submitRegistration,
  submitResetRequest,
  submitSignIn,
} from './steps/auth';
import {expect, test} from './support/fixtures';

test.beforeEach(({phone}) => phone.openApp());

test('acceptance 1: registration leads to the location prompt, then the unfiltered list', async ({
  page,
  backend,
}) => {
  await backend.createTrack({name: 'Valle Rojo'});
  await backend.createTrack({
    name: 'Pinar Alto',
    type: 'enduro',
    distanceKm: 600,
  });

  await submitRegistration(page);
  await pressButton(page, 'Use my location');

  await expect(page.getByRole('button', {name: /Valle Rojo/})).toBeVisible();
  await expect(page.getByRole('button', {name: /Pinar Alto/})).toBeVisible();
});

test('acceptance 2: a reset request for an unknown email gets the neutral confirmation', async ({
  page,
}) => {
  await submitResetRequest(page, 'nobody@example.com');

  await expect(
    page.getByText('If the account exists, a link was sent'),
  ).toBeVisible();
});

test('a mailed reset link sets a password that signs in', async ({
  page,
  backend,
  secondPhone,
}) => {
  const {email} = await backend.createUser();
  await submitResetRequest(page, email);
  const [link] = (await backend.waitForMail(email)).text.match(/http\S+/);

  await secondPhone.page.goto(link);
  await getField(secondPhone.page, 'New password').fill('a new password');
  await getField(secondPhone.page, 'Confirm password').fill('a new password');
  await pressButton(secondPhone.page, 'Save password');
  await secondPhone.page.getByRole('heading', {name: /changed/}).waitFor();
  await pressButton(page, 'Back to sign in');
  await submitSignIn(page, {email, password: 'a new password'});

  await expect(
    page.getByRole('button', {name: 'Use my location'}),
  ).toBeVisible();
});

test('a wrong password shows an inline error', async ({page, backend}) => {
  const {email} = await backend.createUser();

  await submitSignIn(page, {email, password: 'not the password'});

  await expect(page.getByRole('alert')).toContainText(
    'That email and password don’t match.',
  );
});

test('a taken email is reported beside its field', async ({page, backend}) => {
  const {email} = await backend.createUser();

  await submitRegistration(page, {Email: email.toUpperCase()});

  await expect(page.getByRole('alert')).toContainText(
    'This email already has an account',
  );
});

test('registration requires two equal passwords', async ({page}) => {
  await submitRegistration(page, {'Confirm password': 'another password'});

  await expect(page.getByRole('alert')).toContainText(
    'The two passwords don’t match.',
  );
});

test('reading the terms keeps the registration form', async ({page}) => {
  await pressButton(page, 'Create an account');
  await getField(page, 'Display name').fill('Test Rider');

  await pressButton(page, 'Read terms');
  await page.getByRole('heading', {name: 'Terms and privacy'}).waitFor();
  await pressButton(page, 'Back');

  await expect(getField(page, 'Display name')).toHaveValue('Test Rider');
});

test('sign-in is disabled with a message while offline', async ({
  page,
  phone,
}) => {
  await phone.goOffline();

  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeDisabled();
});
