import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useApi} from '../../api/ApiContext';
import {changePassword} from '../../api/auth';
import {fieldLimits} from '../../api/fieldLimits';
import {AppText} from '../../components/AppText';
import {FormTextField} from '../../components/FormTextField';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {currentPasswordRule, newPasswordRule} from '../../forms/rules';
import {useDiscardGuard} from '../../forms/useDiscardGuard';
import {useSubmission} from '../../forms/useSubmission';
import {showToast} from '../../stores/feedback';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordRule,
  newPassword: newPasswordRule,
});

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const closeSavedForm = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmission(form, async values => {
    await changePassword(api, values);
    showToast(t('settings.passwordChanged'));
    closeSavedForm();
  });

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('settings.changePassword')} leading="back" />
      }>
      <AppText color="textMuted">{t('settings.passwordIntroduction')}</AppText>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('settings.currentPassword')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('settings.newPassword')}
        hint={t('auth.passwordHint', fieldLimits.PasswordChange.newPassword)}
        isPassword
        autoComplete="new-password"
      />
      <SubmitButton
        label={t('settings.savePassword')}
        submission={submission}
        offlineMessage={t('settings.offline')}
      />
    </ScrollScreen>
  );
}
