import {getButton, getField} from './steps/controls';
import {
  choosePhoto,
  chooseVideo,
  downloadSeedMedia,
  fillNewTrack,
  getCard,
  openEditTrack,
  readOwnTrack,
  signInOperator,
} from './steps/trackAdmin';
import {expect, test} from './support/fixtures';

const PHOTO_ROUTE = 'POST /tracks/*/photo';

test('a failed upload in Add track keeps the form, and Retry completes it', async ({
  page,
  phone,
  backend,
}) => {
  const user = await backend.createUser();
  await phone.signIn(user);
  await fillNewTrack(page, 'Cerro Negro');
  await choosePhoto(page);
  const restoreUploads = await phone.abortRequests(PHOTO_ROUTE);

  await getButton(page, 'Save').click();
  await expect(page.getByText('The photo wasn’t saved')).toBeVisible();
  await expect(getField(page, 'Track name')).toHaveValue('Cerro Negro');
  restoreUploads();
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('status')).toContainText('Sent for approval');
  expect((await user.api.GET('/me/tracks')).data).toMatchObject([
    {track: {photoKey: expect.any(String)}},
  ]);
});

test('a cancelled upload stores no photo and offers Retry', async ({
  page,
  phone,
  backend,
}) => {
  const {operator} = await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');
  await choosePhoto(page);
  await phone.holdRequests(PHOTO_ROUTE);

  await getButton(page, 'Save').click();
  await getButton(page, 'Cancel upload').click();

  await expect(page.getByText('Upload cancelled')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  expect((await readOwnTrack(operator)).photoKey).toBeNull();
});

test('a form whose failed photo was removed closes without a question', async ({
  page,
  phone,
  backend,
}) => {
  await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');
  await getField(page, 'Track name').fill('Valle Verde');
  await choosePhoto(page);
  await phone.abortRequests(PHOTO_ROUTE);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Close').click();

  await expect(getCard(page, 'Valle Verde')).toBeVisible();
});

test('a photo over 10 MB is refused when it is chosen', async ({
  page,
  phone,
  backend,
}) => {
  await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');

  await choosePhoto(page, Buffer.alloc(10 * 1024 * 1024 + 1));

  await expect(page.getByText(/over the 10 MB limit/)).toBeVisible();
  await expect(getButton(page, /^Add photo/)).toBeVisible();
});

test('a file that is no photo gets the server’s reason beside its field', async ({
  page,
  phone,
  backend,
}) => {
  await signInOperator(phone, backend);
  await openEditTrack(page, 'Valle Rojo');

  await choosePhoto(page, Buffer.from('plain text'));
  await getField(page, 'Website').fill('example.com');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Choose a JPEG or PNG photo.')).toBeInViewport();
});

test.describe('with the seed’s media', () => {
  test.use({isSeeded: true});

  test('a photo is replaced', async ({page, phone, backend}) => {
    const operator = await backend.getSeedUser('operator');
    const {name, photoKey} = await readOwnTrack(operator);
    await phone.signIn(operator);

    await openEditTrack(page, name);
    await choosePhoto(page);
    await getButton(page, 'Save').click();

    await expect(page.getByRole('status')).toHaveText(/Track saved/);
    const newKey = (await readOwnTrack(operator)).photoKey;
    expect(newKey).not.toBe(photoKey);
    await expect(page.locator(`img[data-uri$="${newKey}"]`)).toBeVisible();
  });

  test('a photo is removed', async ({page, phone, backend}) => {
    const operator = await backend.getSeedUser('operator');
    const {name} = await readOwnTrack(operator);
    await phone.signIn(operator);

    await openEditTrack(page, name);
    await getButton(page, 'Remove photo').click();
    await getButton(page, 'Save').click();

    await expect(page.getByRole('status')).toHaveText(/Track saved/);
    expect((await readOwnTrack(operator)).photoKey).toBeNull();
  });

  test('Retry after a failed video does not send the photo again', async ({
    page,
    phone,
    backend,
  }) => {
    const buffer = await downloadSeedMedia(backend, 'videoKey');
    const {operator} = await signInOperator(phone, backend);
    await openEditTrack(page, 'Valle Rojo');
    await choosePhoto(page);
    await chooseVideo(page, buffer);
    await expect(getButton(page, 'Replace video')).toBeVisible();
    const restoreUploads = await phone.failRequests('POST /tracks/*/video');
    await getButton(page, 'Save').click();
    await expect(page.getByText('The video wasn’t saved')).toBeVisible();
    const {photoKey} = await readOwnTrack(operator);

    restoreUploads();
    await getButton(page, 'Retry').click();

    await expect(page.getByRole('status')).toHaveText(/Track saved/);
    expect(photoKey).not.toBeNull();
    expect((await readOwnTrack(operator)).photoKey).toBe(photoKey);
  });

  test('a video is uploaded', async ({page, phone, backend}) => {
    const buffer = await downloadSeedMedia(backend, 'videoKey');
    const {operator} = await signInOperator(phone, backend);

    await openEditTrack(page, 'Valle Rojo');
    await chooseVideo(page, buffer);
    await expect(getButton(page, 'Replace video')).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(page.getByRole('status')).toHaveText(/Track saved/);
    expect((await readOwnTrack(operator)).videoKey).toMatch(/\.mp4$/);
  });
});
