import {expect} from '@playwright/test';
import createClient, {type Client} from 'openapi-fetch';

import {DEFAULT_POSITION} from '../../dev/fakes/defaultPosition';
import logins from '../../dev/logins.json';
import type {paths} from '../../src/api/schema';
import type {Tokens} from '../../src/api/TokenStorage';
import type {Schemas} from '../../src/api/types';
import type {Stack} from './stack';

const KILOMETRES_PER_DEGREE = (6371 * Math.PI) / 180;

export type SeedLogin = keyof typeof logins.accounts;

export interface User {
  id: string;
  email: string;
  displayName: string;
  password: string;
  tokens: Tokens;
  /** Calls the real API as this user. */
  api: Client<paths>;
}

interface UserOptions {
  displayName?: string;
  email?: string;
  role?: Schemas['Role'];
  notificationsEnabled?: boolean;
}

interface TrackOptions extends Partial<Schemas['TrackCreate']> {
  /** Puts the track this far north of the phone's default position. */
  distanceKm?: number;
  admin?: User;
  status?: Schemas['TrackStatus'];
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Arranges and inspects the server's data, through control.py. */
export class Backend {
  readonly apiUrl: string;
  private readonly controlUrl: string;

  constructor(stack: Stack) {
    this.apiUrl = stack.apiUrl;
    this.controlUrl = stack.controlUrl;
  }

  private async callControl(route: string, body: object = {}) {
    const response = await fetch(this.controlUrl + route, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${route} answered ${response.status}: ${await response.text()}`,
      );
    }
    return response.json();
  }

  private addApiClient(user: Omit<User, 'api'>): User {
    const headers = {Authorization: `Bearer ${user.tokens.accessToken}`};
    return {...user, api: createClient({baseUrl: this.apiUrl, headers})};
  }

  /** Leaves only the gazetteer, or the gazetteer and the seed. */
  async resetData(isSeeded: boolean): Promise<void> {
    await this.callControl('/reset', {isSeeded});
  }

  async createUser(options: UserOptions = {}): Promise<User> {
    return this.addApiClient(await this.callControl('/users', options));
  }

  async getSeedUser(login: SeedLogin): Promise<User> {
    const {email} = logins.accounts[login];
    return this.addApiClient(await this.callControl('/sign-ins', {email}));
  }

  /** Creates a published motocross track, without an administrator by default. */
  createTrack({
    distanceKm = 3,
    admin,
    status,
    ...fields
  }: TrackOptions = {}): Promise<{
    id: string;
    name: string;
    lat: number;
    lng: number;
  }> {
    return this.callControl('/tracks', {
      name: 'Valle Rojo',
      type: 'motocross',
      lat: DEFAULT_POSITION.lat + distanceKm / KILOMETRES_PER_DEGREE,
      lng: DEFAULT_POSITION.lng,
      ...fields,
      adminId: admin?.id,
      status,
    });
  }

  /** Runs `berm import-tracks` on a file with this content. */
  async importTracks(csvText: string): Promise<void> {
    await this.callControl('/imports', {csvText});
  }

  /** Returns the mail that the SMTP listener has received for `email`. */
  async getMail(email: string): Promise<Mail[]> {
    const messages: Mail[] = await this.callControl('/mail');
    return messages.filter(message => message.to.includes(email));
  }

  async waitForMail(email: string): Promise<Mail> {
    await expect.poll(() => this.getMail(email)).not.toHaveLength(0);
    return (await this.getMail(email)).at(-1)!;
  }
}
