import type {Locator, Page} from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();
}

export function confirmDialog(page: Page, name: string) {
  return pressButton(page.getByRole('alertdialog'), name);
}
