import {getButton, getField, openTab} from '../steps/controls';
import {
  getCard,
  openFindTrack,
  openModeratedTrack,
  openQueue,
} from '../steps/trackAdmin';
import {expect, scene} from '../support/scenes';

scene.beforeEach(async ({phone, backend}) => {
  await phone.signIn(await backend.getSeedUser('moderator'));
});

scene('pending tracks', async ({page}) => {
  await openTab(page, 'Moderation');
  await expect(getCard(page, 'Los Olivos MX')).toBeVisible();
});

scene('claims', async ({page}) => {
  await openQueue(page, 'Claims');
  await expect(getCard(page, 'Circuito La Vega')).toBeVisible();
});

scene('reports', async ({page}) => {
  await openQueue(page, 'Reports');
  await expect(getCard(page, 'La Alcarria MX')).toBeVisible();
});

scene('queue loading', async ({page, phone}) => {
  await phone.holdRequests('GET /moderation/claims');
  await openQueue(page, 'Claims');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

scene('queue empty', async ({page, phone}) => {
  const emptyPage = {items: [], nextCursor: null};
  await phone.answerRequests('GET /moderation/pending-tracks', emptyPage);
  await openTab(page, 'Moderation');
  await expect(page.getByText('No tracks to review')).toBeVisible();
});

scene('queue error', async ({page, phone}) => {
  await phone.failRequests('GET /moderation/reports');
  await openQueue(page, 'Reports');
  await expect(getButton(page, 'Retry')).toBeVisible();
});

scene('queue offline', async ({page, phone}) => {
  await openTab(page, 'Moderation');
  const approveButton = getButton(getCard(page, 'Los Olivos MX'), 'Approve');
  await expect(approveButton).toBeEnabled();
  await phone.goOffline();
  await expect(approveButton).toBeDisabled();
});

scene('tracks without an administrator', async ({page}) => {
  await openTab(page, 'Moderation');
  await getButton(page, /^Without an administrator/).click();
  await expect(getCard(page, 'El Páramo')).toBeVisible();
});

scene('find a track', async ({page}) => {
  await openFindTrack(page);
  await expect(getCard(page, 'Cañada Honda')).toBeVisible();
});

scene('review track', async ({page}) => {
  await openModeratedTrack(page, 'Pinar Alto Kids');
});

scene('review track details', async ({page}) => {
  await openModeratedTrack(page, 'Los Olivos MX');
  await page
    .getByText(/^A family-run track/)
    .evaluate(element => element.scrollIntoView());
});

scene('reject track', async ({page}) => {
  await openTab(page, 'Moderation');
  await getButton(getCard(page, 'Los Olivos MX'), 'Reject').click();
  await getButton(page, 'Wrong position').click();
  await expect(getField(page, 'Reason')).not.toBeEmpty();
});

scene('manage track', async ({page}) => {
  await openModeratedTrack(page, 'Valle Rojo');
});

scene('manage archived track', async ({page}) => {
  await openModeratedTrack(page, 'La Vieja Gravera');
});

scene('administrators', async ({page}) => {
  await openModeratedTrack(page, 'Pinar Alto');
  await getField(page, 'Add an administrator by email').fill('no@example.com');
  await getButton(page, 'Add administrator').click();
  await expect(page.getByText(/^No Berm account/)).toBeVisible();
  await getButton(page, 'Archive').scrollIntoViewIfNeeded();
});

scene('ratings', async ({page}) => {
  await openModeratedTrack(page, 'Valle Rojo');
  await getButton(page, /^Ratings/).click();
  await getButton(page, 'Hide rating').first().click();
  await expect(getButton(page, 'Unhide rating')).toBeVisible();
});
