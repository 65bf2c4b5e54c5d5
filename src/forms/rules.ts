import {z} from 'zod';

import {fieldLimits} from '../api/fieldLimits';
import {i18n} from '../i18n';

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function limitLength(
  schema: z.ZodString,
  {minLength = 0, maxLength}: LengthLimits,
): z.ZodString {
  return schema
    .refine(text => minLength === 0 || text !== '', {
      error: () => i18n.t('errors.fields.required'),
      abort: true,
    })
    .refine(text => countCharacters(text) >= minLength, {
      error: () => i18n.t('errors.minLength', {minLength}),
    })
    .refine(text => countCharacters(text) <= maxLength, {
      error: () => i18n.t('errors.maxLength', {maxLength}),
    });
}

/** Trimmed text within `limits`, which come from api/fieldLimits.ts. */
export function createTextRule(limits: LengthLimits): z.ZodString {
  return limitLength(z.string().trim(), limits);
}

/** Like createTextRule, but an empty field becomes null. */
export function createOptionalTextRule({maxLength}: LengthLimits) {
  return createTextRule({maxLength}).transform(text => text || null);
}

export const newPasswordRule = limitLength(
  z.string(),
  fieldLimits.RegisterRequest.password,
);

export const currentPasswordRule = limitLength(
  z.string(),
  fieldLimits.LoginRequest.password,
);

/** Checks the outline only. The server decides whether the address is valid. */
export const emailRule = z
  .string()
  .trim()
  .regex(z.regexes.unicodeEmail, {error: () => i18n.t('errors.email')});
