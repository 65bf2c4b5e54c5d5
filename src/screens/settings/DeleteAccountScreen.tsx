import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useApi} from '../../api/ApiContext';
import {deleteAccount} from '../../api/auth';
import {useProfile} from '../../api/profile';
import {FormTextField} from '../../components/FormTextField';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {currentPasswordRule} from '../../forms/rules';
import {useSubmission} from '../../forms/useSubmission';
import {requestConfirmation, showToast} from '../../stores/feedback';
import {signOut} from '../../stores/session';

const accountDeletionSchema = z.object({password: currentPasswordRule});

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const api = useApi();
  const {administeredTrackIds} = useProfile();
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: {password: ''},
  });
  const submission = useSubmission(form, async values => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(api, values);
      await signOut(api);
      showToast(t('settings.deletion.done'));
    }
  });

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('settings.deleteAccount')} leading="back" />
      }>
      <RowGroup>
        <ListRow
          icon="account-remove"
          title={t('settings.deletion.profile')}
          subtitle={t('settings.deletion.profileDetail')}
        />
        <ListRow
          icon="star-off"
          title={t('settings.deletion.ratings')}
          subtitle={t('settings.deletion.ratingsDetail')}
        />
        {administeredTrackIds.length > 0 && (
          <ListRow
            icon="shovel-off"
            title={t('settings.deletion.tracks')}
            subtitle={t('settings.deletion.tracksDetail')}
          />
        )}
      </RowGroup>
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('settings.deletion.passwordHint')}
        isPassword
        autoComplete="current-password"
      />
      <SubmitButton
        variant="danger"
        label={t('settings.deletion.submit')}
        submission={submission}
        offlineMessage={t('settings.offline')}
      />
    </ScrollScreen>
  );
}
