import {pressButton} from '../steps/controls';
import {submitResetRequest, submitSignIn} from '../steps/auth';
import {expect, scene} from '../support/scenes';

const WRONG_LOGIN = {email: 'rider@example.com', password: 'not the password'};

scene.beforeEach(({phone}) => phone.openApp());

scene('sign in', async ({page}) => {
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

scene('sign in loading', async ({page, phone}) => {
  await phone.holdRequests('POST /auth/login');
  await submitSignIn(page, WRONG_LOGIN);
});

scene('sign in error', async ({page}) => {
  await submitSignIn(page, WRONG_LOGIN);
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('sign in offline', async ({page, phone}) => {
  await phone.goOffline();
  await expect(page.getByText('Connect to sign in')).toBeVisible();
});

scene('register', async ({page}) => {
  await pressButton(page, 'Create an account');
});

scene('register errors', async ({page}) => {
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await expect(page.getByRole('alert').first()).toBeVisible();
});

scene('terms', async ({page}) => {
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Read terms');
});

scene('forgot password', async ({page}) => {
  await pressButton(page, 'Forgot password?');
});

scene('reset link sent', async ({page}) => {
  await submitResetRequest(page, WRONG_LOGIN.email);
  await expect(page.getByText('Check your email')).toBeVisible();
});

scene('launch', async ({page, phone, backend}) => {
  await phone.holdRequests('GET /me');
  await phone.openAppAs(await backend.createUser());
  await expect(page.getByRole('progressbar')).toBeVisible();
});

scene('profile error', async ({page, phone, backend}) => {
  await phone.failRequests('GET /me');
  await phone.openAppAs(await backend.createUser());
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
});

scene('error boundary', async ({page, phone, backend}) => {
  await phone.answerRequests('GET /me', {});
  await phone.openAppAs(await backend.createUser());
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Something went wrong')).toBeVisible();
});
