import {confirmDialog, getField, openTab, pressButton} from './steps/controls';
import {submitSignIn} from './steps/auth';
import {expect, test as base} from './support/fixtures';

const test = base.extend({
  rider: [
    async ({backend, phone, page}, provide) => {
      await backend.createTrack({name: 'Valle Rojo', distanceKm: 10});
      const rider = await backend.createUser();
      await phone.signIn(rider);
      await openTab(page, 'Settings');
      await provide(rider);
    },
    {auto: true},
  ],
});

async function submitPasswordChange(page, currentPassword) {
  await pressButton(page, 'Change password');
  await getField(page, 'Current password').fill(currentPassword);
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Save password');
}

async function signOut(page) {
  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
}

test('saves the name and phone', async ({page, rider}) => {
  await pressButton(page, 'Edit your details');

  await getField(page, 'Display name').fill('New Name');
  await getField(page, 'Phone').fill('+34 600 000 000');
  await pressButton(page, 'Save');

  await expect(page.getByText('New Name')).toBeVisible();
  expect((await rider.api.GET('/me')).data.phone).toBe('+34 600 000 000');
});

test('asks before discarding an edited form', async ({page}) => {
  await pressButton(page, 'Edit your details');
  await getField(page, 'Display name').fill('New Name');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(getField(page, 'Display name')).toHaveValue('New Name');
});

test('shows distances in miles', async ({page}) => {
  await page.getByRole('radio', {name: 'mi'}).click();
  await openTab(page, 'Tracks');

  await expect(page.getByText('6.2 mi')).toBeVisible();
});

test('turns notifications off', async ({page, rider}) => {
  await page.getByRole('switch', {name: 'Notifications'}).click();

  await expect
    .poll(async () => (await rider.api.GET('/me')).data.notificationsEnabled)
    .toBe(false);
});

test('a changed password signs in', async ({page, rider}) => {
  await submitPasswordChange(page, rider.password);
  await signOut(page);

  await submitSignIn(page, {email: rider.email, password: 'a new password'});

  await expect(
    page.getByRole('button', {name: 'Use my location'}),
  ).toBeVisible();
});

test('a wrong current password is a field error', async ({page}) => {
  await submitPasswordChange(page, 'not the password');

  await expect(page.getByRole('alert')).toContainText(
    'That isn’t your current password.',
  );
});

test('sign-out lasts across a restart', async ({page, phone}) => {
  await signOut(page);
  await page.getByRole('button', {name: 'Sign in'}).waitFor();

  await phone.openApp();

  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('a deleted account cannot sign in', async ({page, rider}) => {
  await pressButton(page, 'Delete account');
  await getField(page, 'Password').fill(rider.password);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await page.getByText('Your account has been deleted').waitFor();

  await submitSignIn(page, rider);

  await expect(page.getByRole('alert')).toContainText('don’t match');
});
