import {test as base, expect, type Page} from '@playwright/test';

import {Backend} from './Backend';
import {Phone} from './Phone';
import {type Stack, startStack} from './stack';

const STACK_TIMEOUT_MS = 240_000;

interface TestFixtures {
  /** Whether a test starts with the seed, or with no users and no tracks. */
  isSeeded: boolean;
  backend: Backend;
  /** The phone that shows `page`. */
  phone: Phone;
  secondPhone: Phone;
}

async function providePhone(
  page: Page,
  stack: Stack,
  provide: (phone: Phone) => Promise<void>,
) {
  const phone = new Phone(page, stack);
  await provide(phone);
  await page.unrouteAll({behavior: 'ignoreErrors'});
  expect(phone.pageErrors, 'uncaught errors in the app').toEqual([]);
}

export const test = base.extend<TestFixtures, {stack: Stack}>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    {scope: 'worker', timeout: STACK_TIMEOUT_MS},
  ],
  isSeeded: [false, {option: true}],
  backend: [
    async ({stack, isSeeded}, provide) => {
      const backend = new Backend(stack);
      await backend.resetData(isSeeded);
      await provide(backend);
    },
    {auto: true, timeout: STACK_TIMEOUT_MS},
  ],
  phone: [
    ({page, stack}, provide) => providePhone(page, stack, provide),
    {auto: true},
  ],
  secondPhone: async ({browser, stack}, provide) => {
    const page = await browser.newPage();
    await providePhone(page, stack, provide).finally(() => page.close());
  },
});

export {expect};
