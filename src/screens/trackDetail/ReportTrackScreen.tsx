import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fieldLimits} from '../../api/fieldLimits';
import {useReportTrack} from '../../api/reports';
import {FormTextField} from '../../components/FormTextField';
import type {StackScreenProps} from '../../navigation/routes';
import {ModeratorForm} from './ModeratorForm';
import {ReasonField} from './ReasonField';
import {trackReportSchema} from './schemas';
import {TrackIdentity} from './TrackIdentity';

export function ReportTrackScreen({route}: StackScreenProps<'ReportTrack'>) {
  const {t} = useTranslation();
  const {trackId} = route.params;
  const reportTrack = useReportTrack(trackId);
  const form = useForm({
    resolver: zodResolver(trackReportSchema),
    defaultValues: {reason: undefined, message: ''},
  });

  return (
    <ModeratorForm
      kind="report"
      title={t('trackDetail.report.trackTitle')}
      form={form}
      onSend={reportTrack.mutateAsync}>
      <TrackIdentity trackId={trackId} />
      <ReasonField control={form.control} />
      <FormTextField
        control={form.control}
        name="message"
        label={t('trackDetail.report.trackMessage')}
        hint={t('trackDetail.report.messageHint')}
        characterLimit={fieldLimits.TrackReportCreate.message.maxLength}
        multiline
      />
    </ModeratorForm>
  );
}
