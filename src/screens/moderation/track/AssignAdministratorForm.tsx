import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useApi} from '../../../api/ApiContext';
import {assignAdministrator} from '../../../api/moderation';
import {
  EMAIL_INPUT_PROPS,
  FormTextField,
} from '../../../components/FormTextField';
import {SubmitButton} from '../../../components/SubmitButton';
import {emailRule} from '../../../forms/rules';
import {useSubmission} from '../../../forms/useSubmission';
import {showToast} from '../../../stores/feedback';
import {useTrackCache} from '../../../components/trackAdmin/useTrackCache';

const assignmentSchema = z.object({email: emailRule});

export function AssignAdministratorForm({trackId}: {trackId: string}) {
  const {t} = useTranslation();
  const api = useApi();
  const {reloadTrackData} = useTrackCache();
  const form = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: {email: ''},
    // After a submission, the emptied field must not report itself as invalid.
    reValidateMode: 'onSubmit',
  });
  const submission = useSubmission(form, async values => {
    await assignAdministrator(api, trackId, values);
    await reloadTrackData();
    showToast(t('moderation.administrators.assigned'));
    form.resetField('email');
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('moderation.administrators.email')}
        hint={t('moderation.administrators.emailHint')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton
        variant="raised"
        isCompact
        icon="account-plus"
        label={t('moderation.administrators.assign')}
        submission={submission}
        offlineMessage={t('moderation.offline')}
      />
    </>
  );
}
