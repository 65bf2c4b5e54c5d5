import {range} from 'lodash-es';

import {pressButton} from './steps/controls';
import {getCardLabels, getNearestCard} from './steps/trackList';
import {expect, test} from './support/fixtures';

test('mounted cards stay bounded after another screen covered the list', async ({
  page,
  phone,
  backend,
}) => {
  const rows = range(300).map(index => `Track ${index},${41 + index / 100},2`);
  await backend.importTracks(['name,lat,lng', ...rows].join('\n'));
  await phone.signIn(await backend.createUser());
  await getNearestCard(page).waitFor();

  await pressButton(page, /^Change/);
  await pressButton(page, 'Back');

  await expect(getNearestCard(page)).toBeVisible();
  expect((await getCardLabels(page)).length).toBeLessThan(30);
});
