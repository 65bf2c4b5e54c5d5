import {expect, type Page, type Route} from '@playwright/test';

import type {DeviceSettings, DeviceState} from '../../dev/fakes/deviceState';
import {TOKEN_STORAGE_KEY} from '../../dev/fakes/fakeTokenStorage';
import type {Coordinates} from '../../src/domain/coordinates';
import type {User} from './Backend';
import type {Stack} from './stack';

const SERVER_ERROR = {code: 'internal_error', message: 'Injected by a test.'};

/** A navigation aborts pending IndexedDB writes, which a phone would finish. */
async function waitForStorageWrites() {
  if (!window.deviceControls) {
    return;
  }
  const request = indexedDB.open('berm');
  await new Promise(resolve => (request.onsuccess = resolve));
  const database = request.result;
  // Each transaction waits for earlier ones, which can start the next queued write.
  for (let round = 0; round < 8 && database.objectStoreNames.length; round++) {
    const transaction = database.transaction(
      [...database.objectStoreNames],
      'readwrite',
    );
    await new Promise(resolve => (transaction.oncomplete = resolve));
  }
  database.close();
}

/** One installation of the app, in its own browser context. */
export class Phone {
  readonly page: Page;
  readonly pageErrors: Error[] = [];
  private readonly stack: Stack;

  constructor(page: Page, stack: Stack) {
    this.page = page;
    this.stack = stack;
    page.on('pageerror', error => this.pageErrors.push(error));
  }

  /** Starts or restarts the app, optionally from a link. Works offline too. */
  async openApp(link?: string) {
    const query = link ? `?link=${encodeURIComponent(link)}` : '';
    await this.page.evaluate(waitForStorageWrites);
    await this.page.goto(`${this.stack.previewUrl}/app${query}`);
  }

  /** Starts the app with the user's tokens stored, before any location choice. */
  async openAppAs(user: User) {
    await this.page.goto(`${this.stack.previewUrl}/settings.js`);
    await this.page.evaluate(
      ([key, tokens]) => localStorage.setItem(key, tokens),
      [TOKEN_STORAGE_KEY, JSON.stringify(user.tokens)],
    );
    await this.openApp();
  }

  /** Starts the app as the user, allows location and waits for the tab bar. */
  async signIn(user: User) {
    await this.openAppAs(user);
    await this.page.getByRole('button', {name: 'Use my location'}).click();
    await expect(this.page.getByRole('tab', {name: 'Settings'})).toBeVisible();
  }

  async setPosition({lat, lng}: Coordinates) {
    await this.page.context().setGeolocation({latitude: lat, longitude: lng});
  }

  async denyLocation() {
    await this.page.context().clearPermissions();
    // Granting a list of permissions denies all of the others.
    await this.page.context().grantPermissions(['local-network-access']);
  }

  /** Applies to the running app, and to each later start. */
  async changeSettings(settings: Partial<DeviceSettings>) {
    function applySettings(values: Partial<DeviceSettings>) {
      const apply = () => window.deviceControls?.setState(values);
      document.addEventListener('DOMContentLoaded', apply);
      apply();
    }
    await this.page.addInitScript(applySettings, settings);
    await this.page.evaluate(applySettings, settings);
  }

  async goOffline() {
    // The app itself is installed on the phone, so its files stay available.
    await this.page.route(`${this.stack.previewUrl}/**`, async route =>
      route.fulfill({response: await route.fetch()}),
    );
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /**
   * `request` is a method and a path, with `*` for one segment, as in
   * "GET /tracks/*". A lone `*` matches every request to the API.
   * Resolves to a function that ends the interception.
   */
  private async interceptRequests(
    request: string,
    handleRoute: (route: Route) => unknown,
  ) {
    const pattern = new RegExp(
      request === '*' ? '' : `^${request.replaceAll('*', '[^/]+')}$`,
    );
    let isActive = true;
    await this.page.route(`${this.stack.apiUrl}/**`, route => {
      const {pathname} = new URL(route.request().url());
      return isActive && pattern.test(`${route.request().method()} ${pathname}`)
        ? handleRoute(route)
        : route.fallback();
    });
    return () => {
      isActive = false;
    };
  }

  /** Resolves to a function that lets the held requests continue. */
  async holdRequests(request: string) {
    const heldRoutes: Route[] = [];
    const stop = await this.interceptRequests(request, route =>
      heldRoutes.push(route),
    );
    return async () => {
      stop();
      await Promise.all(heldRoutes.map(route => route.fallback()));
    };
  }

  answerRequests(request: string, json: unknown, status = 200) {
    return this.interceptRequests(request, route =>
      route.fulfill({json, status}),
    );
  }

  failRequests(request: string) {
    return this.answerRequests(request, SERVER_ERROR, 500);
  }

  /** The phone has a network, but these requests get no answer. */
  abortRequests(request: string) {
    return this.interceptRequests(request, route => route.abort());
  }

  /** Opened and shared URLs, the notification tray and past alerts. */
  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.deviceControls.getState());
  }

  async getOpenedUrls() {
    return (await this.getDeviceState()).openedUrls;
  }

  async getNotifications() {
    return (await this.getDeviceState()).notifications;
  }

  async pressLatestNotification() {
    await expect.poll(() => this.getNotifications()).not.toHaveLength(0);
    await this.page.evaluate(() => {
      const {getState, pressNotification} = window.deviceControls;
      pressNotification(getState().notifications[0]);
    });
  }

  /** Delivers a link to the running app. */
  async openLink(link: string) {
    await this.page.evaluate(
      url => window.deviceControls.emitIncomingUrl(url),
      link,
    );
  }
}
