import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApi} from '../../api/ApiContext';
import {registerAccount} from '../../api/auth';
import {fieldLimits} from '../../api/fieldLimits';
import {EMAIL_INPUT_PROPS, FormTextField} from '../../components/FormTextField';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {useDiscardGuard} from '../../forms/useDiscardGuard';
import {useSubmission} from '../../forms/useSubmission';
import {startSession} from '../../stores/session';
import {registrationSchema} from './registrationSchema';
import {TermsCheckbox} from './TermsCheckbox';

export function RegisterScreen() {
  const {t} = useTranslation();
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      confirmedPassword: '',
      acceptedTerms: false,
    },
  });
  const terms = useController({control: form.control, name: 'acceptedTerms'});
  const submission = useSubmission(
    form,
    async ({displayName, email, password}) => {
      const body = {displayName, email, password, acceptedTerms: true} as const;
      await startSession(api, await registerAccount(api, body));
    },
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('auth.registerTitle')} leading="back" />}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', fieldLimits.RegisterRequest.password)}
        isPassword
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('confirmedPassword')}
      />
      <FormTextField
        control={form.control}
        name="confirmedPassword"
        label={t('auth.confirmPassword')}
        isPassword
        autoComplete="new-password"
      />
      <TermsCheckbox
        isChecked={terms.field.value}
        onChange={terms.field.onChange}
        error={terms.fieldState.error?.message}
      />
      <SubmitButton
        label={t('auth.createAccount')}
        submission={submission}
        offlineMessage={t('auth.registerOffline')}
      />
    </ScrollScreen>
  );
}
