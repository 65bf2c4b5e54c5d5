import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useIsOffline} from '../../../api/connectivity';
import type {Schemas} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {spacing} from '../../../theme';
import {RejectionBanner} from '../../../components/trackAdmin/RejectionBanner';
import {SaveStatus} from './SaveStatus';
import {TrackFields} from './TrackFields';
import {UploadProgressCard} from './UploadProgressCard';
import {FieldViewsContext, useScrollToError} from './useScrollToError';
import {useTrackForm} from './useTrackForm';

interface Props {
  /** Null adds a new track. */
  initialTrack: Schemas['TrackDetail'] | null;
}

export function TrackForm({initialTrack}: Props) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {form, storedTrack, submission, interruption, progress, cancelUpload} =
    useTrackForm(initialTrack);
  const {scrollRef, contentRef, fieldViews} = useScrollToError(form);
  const isRejected = storedTrack?.status === 'rejected';

  function renderFooter() {
    if (progress) {
      return <UploadProgressCard {...progress} onCancel={cancelUpload} />;
    }
    return isOffline || interruption || submission.errorMessage ? (
      <SaveStatus submission={submission} interruption={interruption} />
    ) : null;
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t(`trackAdmin.${initialTrack ? 'editTrack' : 'addTrack'}`)}
          leading="close"
          action={
            <Button
              isCompact
              icon="check"
              label={t(isRejected ? 'trackAdmin.form.resubmit' : 'common.save')}
              isLoading={submission.isSubmitting}
              disabled={isOffline}
              onPress={submission.submit}
            />
          }
        />
      }
      footer={renderFooter()}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, submission.isSubmitting && styles.locked]}>
        {!initialTrack && (
          <AppText variant="secondary" color="textMuted">
            {t('trackAdmin.form.intro')}
          </AppText>
        )}
        <RejectionBanner reason={storedTrack?.rejectionReason} />
        <FormProvider {...form}>
          <FieldViewsContext value={fieldViews}>
            <TrackFields storedTrack={storedTrack} />
          </FieldViewsContext>
        </FormProvider>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl},
  // The form closes after the upload, which would lose an edit made meanwhile.
  locked: {pointerEvents: 'none'},
});
