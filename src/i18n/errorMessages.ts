import {ApiError, NetworkError} from '../api/errors';
import type {Schemas} from '../api/types';
import {i18n} from '.';

/** The user's text for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return i18n.t(error.isTimeout ? 'errors.timeout' : 'errors.network');
  }
  const defaultValue = i18n.t('errors.unexpected');
  return error instanceof ApiError && error.code
    ? i18n.t(`errors.codes.${error.code}`, {defaultValue})
    : defaultValue;
}

export function getFieldErrorMessage(code: Schemas['FieldErrorCode']): string {
  return i18n.t(`errors.fields.${code}`, {
    defaultValue: i18n.t('errors.fields.invalid'),
  });
}
