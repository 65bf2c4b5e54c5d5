import {getField, openTab, pressButton} from '../steps/controls';
import {expect, scene} from '../support/scenes';

scene.beforeEach(async ({phone, page, backend}) => {
  await phone.signIn(await backend.getSeedUser('operator'));
  await openTab(page, 'Settings');
});

scene('settings', async ({page}) => {
  await expect(page.getByText('Preferences')).toBeVisible();
});

scene('notifications blocked', async ({page, phone}) => {
  await phone.changeSettings({allowsNotifications: false});
  await pressButton(page, 'Allow');
  await expect(page.getByText('blocking notifications')).toBeVisible();
});

scene('offline', async ({page, phone}) => {
  await phone.goOffline();
  await expect(page.getByText('You can change your account')).toBeVisible();
});

scene('save error', async ({page, phone}) => {
  await phone.failRequests('PATCH /me');
  await pressButton(page, 'Edit your details');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('long name saved', async ({page}) => {
  await pressButton(page, 'Edit your details');
  await getField(page, 'Display name').fill(
    'Maximiliana Fernández de la Torre-Aragón',
  );
  await pressButton(page, 'Save');
  await expect(page.getByText('Details saved')).toBeVisible();
});

for (const buttonName of [
  'Edit your details',
  'Change password',
  'Data credits',
  'Sign out',
  'Delete account',
]) {
  scene(buttonName, ({page}) => pressButton(page, buttonName));
}
