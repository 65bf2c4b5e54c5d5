import type {Page} from '@playwright/test';

import {getField, pressButton} from './controls';

export async function submitSignIn(
  page: Page,
  {email, password}: {email: string; password: string},
) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

export async function submitRegistration(
  page: Page,
  overrides: Record<string, string> = {},
) {
  const fields = {
    'Display name': 'Test Rider',
    Email: 'new.rider@example.com',
    Password: 'correct horse',
    'Confirm password': 'correct horse',
    ...overrides,
  };
  await pressButton(page, 'Create an account');
  for (const [label, text] of Object.entries(fields)) {
    await getField(page, label).fill(text);
  }
  await page.getByRole('checkbox', {name: 'I accept the terms'}).click();
  await pressButton(page, 'Create account');
}

export async function submitResetRequest(page: Page, email: string) {
  await pressButton(page, 'Forgot password?');
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send reset link');
}
