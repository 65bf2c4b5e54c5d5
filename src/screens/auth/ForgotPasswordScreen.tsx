import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useApi} from '../../api/ApiContext';
import {requestPasswordReset} from '../../api/auth';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {EMAIL_INPUT_PROPS, FormTextField} from '../../components/FormTextField';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {emailRule} from '../../forms/rules';
import {useSubmission} from '../../forms/useSubmission';
import type {StackScreenProps} from '../../navigation/routes';

const forgotPasswordSchema = z.object({email: emailRule});

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>) {
  const {t} = useTranslation();
  const api = useApi();
  const [isRequested, setIsRequested] = useState(false);
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: {email: route.params.email},
  });
  const submission = useSubmission(form, async values => {
    await requestPasswordReset(api, values);
    setIsRequested(true);
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('auth.resetTitle')} leading="back" />}>
      {isRequested ? (
        <EmptyState
          icon="email-fast-outline"
          title={t('auth.resetSentTitle')}
          message={t('auth.resetSent')}
          action={{
            label: t('auth.backToSignIn'),
            onPress: () => navigation.goBack(),
          }}
        />
      ) : (
        <>
          <AppText color="textMuted">{t('auth.resetIntroduction')}</AppText>
          <FormTextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            {...EMAIL_INPUT_PROPS}
            enterKeyHint="send"
            onSubmitEditing={submission.submit}
          />
          <SubmitButton
            label={t('auth.sendResetLink')}
            submission={submission}
            offlineMessage={t('auth.resetOffline')}
          />
        </>
      )}
    </ScrollScreen>
  );
}
