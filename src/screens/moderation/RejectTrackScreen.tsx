import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useApi} from '../../api/ApiContext';
import {fieldLimits} from '../../api/fieldLimits';
import {rejectTrack} from '../../api/moderation';
import {AppText} from '../../components/AppText';
import {Chip, ChipGroup} from '../../components/Chip';
import {FormTextField} from '../../components/FormTextField';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {SubmitButton} from '../../components/SubmitButton';
import {createTextRule} from '../../forms/rules';
import {useDiscardGuard} from '../../forms/useDiscardGuard';
import {useSubmission} from '../../forms/useSubmission';
import type {StackScreenProps} from '../../navigation/routes';
import {showToast} from '../../stores/feedback';
import {useTrackCache} from '../../components/trackAdmin/useTrackCache';

const SUGGESTIONS = ['duplicate', 'position', 'details'] as const;

const reasonLimits = fieldLimits.TrackRejection.reason;
const rejectionSchema = z.object({reason: createTextRule(reasonLimits)});

export function RejectTrackScreen({route}: StackScreenProps<'RejectTrack'>) {
  const {trackId, name} = route.params;
  const {t} = useTranslation();
  const api = useApi();
  const {reloadTrackData} = useTrackCache();
  const form = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: {reason: ''},
  });
  const closeSavedForm = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmission(form, async values => {
    await rejectTrack(api, trackId, values).finally(reloadTrackData);
    showToast(t('moderation.rejection.rejected', {name}));
    closeSavedForm();
  });

  function appendReason(text: string): void {
    form.setValue('reason', `${form.getValues('reason')} ${text}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('moderation.rejection.title')} leading="close" />
      }
      footer={
        <SubmitButton
          variant="danger"
          label={t('moderation.rejection.submit')}
          submission={submission}
          offlineMessage={t('moderation.offline')}
        />
      }>
      <AppText variant="secondary" color="textMuted">
        {t('moderation.rejection.introduction', {name})}
      </AppText>
      <FormTextField
        control={form.control}
        name="reason"
        multiline
        label={t('moderation.rejection.reason')}
        characterLimit={reasonLimits.maxLength}
      />
      <Section title={t('moderation.rejection.suggestionsTitle')}>
        <ChipGroup>
          {SUGGESTIONS.map(key => (
            <Chip
              key={key}
              role="button"
              isRaised
              icon="plus"
              label={t(`moderation.rejection.suggestions.${key}.label`)}
              onPress={() =>
                appendReason(t(`moderation.rejection.suggestions.${key}.text`))
              }
            />
          ))}
        </ChipGroup>
      </Section>
    </ScrollScreen>
  );
}
