import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fieldLimits} from '../../api/fieldLimits';
import {useReportRating} from '../../api/reports';
import {AppText} from '../../components/AppText';
import {FormTextField} from '../../components/FormTextField';
import {RatingCard} from '../../components/ratings/RatingCard';
import type {StackScreenProps} from '../../navigation/routes';
import {ModeratorForm} from './ModeratorForm';
import {ratingReportSchema} from './schemas';

export function ReportRatingScreen({route}: StackScreenProps<'ReportRating'>) {
  const {t} = useTranslation();
  const {rating} = route.params;
  const reportRating = useReportRating(rating.id);
  const form = useForm({
    resolver: zodResolver(ratingReportSchema),
    defaultValues: {message: ''},
  });

  return (
    <ModeratorForm
      kind="report"
      title={t('trackDetail.report.ratingTitle')}
      form={form}
      onSend={reportRating.mutateAsync}>
      <RatingCard rating={rating} />
      <AppText variant="secondary" color="textMuted">
        {t('trackDetail.report.ratingIntroduction')}
      </AppText>
      <FormTextField
        control={form.control}
        name="message"
        label={t('trackDetail.report.ratingMessage')}
        hint={t('trackDetail.report.messageHint')}
        characterLimit={fieldLimits.RatingReportCreate.message.maxLength}
        multiline
      />
    </ModeratorForm>
  );
}
