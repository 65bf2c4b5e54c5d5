import {noop} from 'lodash-es';
import {create} from 'zustand';

import type {ApiClient} from '../api/client';
import {createListeners} from '../api/listeners';
import {PROFILE_QUERY_KEY} from '../api/profile';
import {queryClient} from '../api/queryClient';
import type {Schemas} from '../api/types';
import {ACCOUNT_KEY_PREFIX, storage} from '../storage';
import {cancelConfirmation} from './feedback';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Whether the server, and not the user, ended the last sign-in. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  hasExpired: false,
}));

const signOutListeners = createListeners();

/** Lets a store that holds account data reset itself. */
export const onSignOut = signOutListeners.add;

/** Removes the account's data from memory and from the phone. */
export async function endSession({hasExpired = false} = {}): Promise<void> {
  useSessionStore.setState({status: 'signedOut', hasExpired});
  cancelConfirmation();
  signOutListeners.notify();
  queryClient.clear();
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(ACCOUNT_KEY_PREFIX)),
  );
}

export async function restoreSession(api: ApiClient): Promise<void> {
  // An unreadable keychain entry cannot sign anyone in, so it counts as absent.
  if (await api.restoreTokens().catch(() => false)) {
    useSessionStore.setState({status: 'signedIn'});
  } else {
    await endSession();
  }
}

export async function startSession(
  api: ApiClient,
  {user, ...tokens}: Schemas['AuthResponse'],
): Promise<void> {
  await api.saveTokens(tokens);
  queryClient.setQueryData(PROFILE_QUERY_KEY, user);
  useSessionStore.setState({status: 'signedIn', hasExpired: false});
}

/** Works offline too: the server's record of the sign-in then expires unused. */
export async function signOut(api: ApiClient): Promise<void> {
  const refreshToken = api.getTokens()?.refreshToken;
  if (refreshToken) {
    api.http.POST('/auth/logout', {body: {refreshToken}}).catch(noop);
  }
  await api.clearTokens();
  await endSession();
}
