import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {fieldLimits} from '../../api/fieldLimits';
import {useProfile, useUpdateProfile} from '../../api/profile';
import {FormTextField, PHONE_INPUT_PROPS} from '../../components/FormTextField';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {createOptionalTextRule, createTextRule} from '../../forms/rules';
import {useDiscardGuard} from '../../forms/useDiscardGuard';
import {useSubmission} from '../../forms/useSubmission';
import {showToast} from '../../stores/feedback';

const personalDetailsSchema = z.object({
  displayName: createTextRule(fieldLimits.ProfileUpdate.displayName),
  phone: createOptionalTextRule(fieldLimits.ProfileUpdate.phone),
});

export function PersonalDetailsScreen() {
  const {t} = useTranslation();
  const {displayName, phone} = useProfile();
  const update = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(personalDetailsSchema),
    defaultValues: {displayName, phone: phone ?? ''},
  });
  const closeSavedForm = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmission(form, async values => {
    await update.mutateAsync(values);
    showToast(t('settings.detailsSaved'));
    closeSavedForm();
  });

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('settings.detailsTitle')} leading="back" />
      }>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('settings.phone')}
        hint={t('settings.phoneHint')}
        {...PHONE_INPUT_PROPS}
      />
      <SubmitButton
        label={t('common.save')}
        submission={submission}
        offlineMessage={t('settings.offline')}
      />
    </ScrollScreen>
  );
}
