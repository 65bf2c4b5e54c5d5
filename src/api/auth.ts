import type {ApiClient} from './client';
import {unwrap} from './errors';
import type {Schemas} from './types';

export function registerAccount(
  api: ApiClient,
  body: Schemas['RegisterRequest'],
) {
  return unwrap(api.http.POST('/auth/register', {body}));
}

export function requestSignIn(api: ApiClient, body: Schemas['LoginRequest']) {
  return unwrap(api.http.POST('/auth/login', {body}));
}

export function requestPasswordReset(
  api: ApiClient,
  body: Schemas['ForgotPasswordRequest'],
) {
  return unwrap(api.http.POST('/auth/forgot', {body}));
}

export function changePassword(
  api: ApiClient,
  body: Schemas['PasswordChange'],
) {
  return unwrap(api.http.POST('/me/password', {body}));
}

export function deleteAccount(
  api: ApiClient,
  body: Schemas['AccountDeletion'],
) {
  return unwrap(api.http.DELETE('/me', {body}));
}
