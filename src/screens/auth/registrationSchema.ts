import {z} from 'zod';

import {fieldLimits} from '../../api/fieldLimits';
import {createTextRule, emailRule, newPasswordRule} from '../../forms/rules';
import {i18n} from '../../i18n';

export const registrationSchema = z
  .object({
    displayName: createTextRule(fieldLimits.RegisterRequest.displayName),
    email: emailRule,
    password: newPasswordRule,
    confirmedPassword: z.string(),
    acceptedTerms: z
      .boolean()
      .refine(Boolean, {error: () => i18n.t('auth.termsRequired')}),
  })
  .refine(values => values.password === values.confirmedPassword, {
    path: ['confirmedPassword'],
    error: () => i18n.t('auth.passwordMismatch'),
  });
