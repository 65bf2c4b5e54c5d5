import {getNearestCard} from './steps/trackList';
import {expect, test} from './support/fixtures';

test.use({isSeeded: true});

test('a photo that was seen shows after an offline restart', async ({
  page,
  phone,
  backend,
}) => {
  const photo = getNearestCard(page).locator('img').first();
  await phone.signIn(await backend.getSeedUser('rider'));
  await photo.waitFor();

  await phone.goOffline();
  await phone.openApp();

  await expect(photo).toBeVisible();
});
