import {useTranslation} from 'react-i18next';

import {fieldLimits} from '../../api/fieldLimits';
import {Banner} from '../../components/Banner';
import {FormTextField} from '../../components/FormTextField';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useTrackSummary} from '../../components/tracks/useTrackSummary';
import type {StackScreenProps} from '../../navigation/routes';
import {CategoryField} from './CategoryField';
import type {ClosureDays} from './closureDays';
import {ClosureDaysField} from './ClosureDaysField';
import {NoticePreview} from './NoticePreview';
import {SendFooter} from './SendFooter';
import {useNoticeForm} from './useNoticeForm';

export function ComposeNoticeScreen({
  route,
}: StackScreenProps<'ComposeNotice'>) {
  const {trackId, isReopening} = route.params;
  const {t} = useTranslation();
  const trackName = useTrackSummary(trackId)?.name ?? '';
  const {form, submission, wasEarlierVersionSent} = useNoticeForm(trackId, {
    title: isReopening ? t('notices.compose.reopeningTitle') : '',
    body: isReopening ? t('notices.compose.reopeningBody') : '',
  });
  const values = form.watch();
  const {errors} = form.formState;

  function setDays(days: ClosureDays): void {
    for (const name of ['firstDay', 'lastDay'] as const) {
      form.setValue(name, days[name], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('notices.compose.title')} leading="close" />
      }
      footer={
        <>
          {wasEarlierVersionSent && (
            <Banner message={t('notices.compose.alreadySent')} />
          )}
          <SendFooter trackId={trackId} submission={submission} />
        </>
      }>
      <CategoryField control={form.control} />
      <FormTextField
        control={form.control}
        name="title"
        label={t('notices.compose.titleField')}
        placeholder={t('notices.compose.titlePlaceholder')}
        characterLimit={fieldLimits.NoticeCreate.title.maxLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label={t('notices.compose.bodyField')}
        placeholder={t('notices.compose.bodyPlaceholder')}
        characterLimit={fieldLimits.NoticeCreate.body.maxLength}
      />
      {values.category === 'closure' && (
        <ClosureDaysField
          trackId={trackId}
          value={{firstDay: values.firstDay, lastDay: values.lastDay}}
          isInvalid={Boolean(errors.firstDay ?? errors.lastDay)}
          onChange={setDays}
        />
      )}
      <NoticePreview trackName={trackName} values={values} />
    </ScrollScreen>
  );
}
