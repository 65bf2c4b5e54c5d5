import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fieldLimits} from '../../api/fieldLimits';
import {useProfile} from '../../api/profile';
import {useClaimTrack} from '../../api/reports';
import {AppText} from '../../components/AppText';
import {FormTextField} from '../../components/FormTextField';
import type {StackScreenProps} from '../../navigation/routes';
import {ModeratorForm} from './ModeratorForm';
import {claimSchema} from './schemas';
import {TrackIdentity} from './TrackIdentity';

export function ClaimTrackScreen({route}: StackScreenProps<'ClaimTrack'>) {
  const {t} = useTranslation();
  const {trackId} = route.params;
  const {phone, email} = useProfile();
  const claimTrack = useClaimTrack(trackId);
  const form = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: {message: '', contact: phone ?? email},
  });

  return (
    <ModeratorForm
      kind="claim"
      title={t('trackDetail.claim.title')}
      form={form}
      onSend={claimTrack.mutateAsync}>
      <TrackIdentity trackId={trackId} />
      <AppText variant="secondary" color="textMuted">
        {t('trackDetail.claim.introduction')}
      </AppText>
      <FormTextField
        control={form.control}
        name="message"
        label={t('trackDetail.claim.message')}
        placeholder={t('trackDetail.claim.messagePlaceholder')}
        hint={t('trackDetail.claim.messageHint')}
        characterLimit={fieldLimits.ClaimCreate.message.maxLength}
        multiline
      />
      <FormTextField
        control={form.control}
        name="contact"
        label={t('trackDetail.claim.contact')}
        hint={t('trackDetail.claim.contactHint')}
        icon="card-account-phone-outline"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ModeratorForm>
  );
}
