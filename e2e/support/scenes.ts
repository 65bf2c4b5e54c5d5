import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type {Page, TestInfo} from '@playwright/test';
import {kebabCase} from 'lodash-es';

import {PROJECT_DIRECTORY} from '../../dev/paths';
import {expect, test} from './fixtures';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These rules concern a browser's keyboard focus, which a phone does not use. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];
const QUIET_PERIOD_MS = 250;
const SETTLE_TIMEOUT_MS = 3000;

/** Waits until the document stops changing, or for the timeout if it animates. */
async function waitUntilSettled(page: Page) {
  await page.evaluate(
    async ([quietPeriod, timeout]) => {
      await document.fonts.ready;
      await new Promise(resolve => requestAnimationFrame(resolve));
      await new Promise(resolve => {
        setTimeout(resolve, timeout);
        let timer = setTimeout(resolve, quietPeriod);
        new window.MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriod);
        }).observe(document, {
          subtree: true,
          childList: true,
          attributes: true,
        });
      });
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

async function captureScreenshots(page: Page, {file, title}: TestInfo) {
  const area = path.parse(file).name;
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await waitUntilSettled(page);
      const name = `${kebabCase(title)}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'screenshots', area, name),
      });
    }
  }
}

async function findViolations(axe: AxeBuilder) {
  const {violations} = await axe.setLegacyMode().analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

async function checkAccessibility(page: Page) {
  await waitUntilSettled(page);
  const light = await findViolations(
    new AxeBuilder({page}).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES),
  );
  await page.emulateMedia({colorScheme: 'dark'});
  await waitUntilSettled(page);
  const dark = await findViolations(
    new AxeBuilder({page}).withRules('color-contrast'),
  );
  expect({light, dark}).toEqual({light: [], dark: []});
}

/**
 * Declares steps that bring the app, with the seed's data, into one state.
 * The `screenshots` project captures that state, and `accessibility` checks it.
 */
export const scene = test.extend<{inspection: void}>({
  isSeeded: true,
  contextOptions: {reducedMotion: 'reduce'},
  inspection: [
    async ({phone}, provide, testInfo) => {
      const {page} = phone;
      await provide();
      if (testInfo.status !== 'passed') {
        return;
      }
      await (testInfo.project.name === 'screenshots'
        ? captureScreenshots(page, testInfo)
        : checkAccessibility(page));
    },
    {auto: true},
  ],
});

export {expect};
