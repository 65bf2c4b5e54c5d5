import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {fieldLimits} from '../../api/fieldLimits';
import {useSetOwnRating} from '../../api/ratings';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {useDiscardGuard} from '../../forms/useDiscardGuard';
import {useSubmission} from '../../forms/useSubmission';
import {applyTrackSummary} from '../../stores/catalog';
import {
  requestConfirmation,
  showErrorToast,
  showToast,
} from '../../stores/feedback';
import {ratingSchema} from './schemas';
import {StarsField} from './StarsField';
import {TrackIdentity} from './TrackIdentity';

interface Props {
  header: ReactNode;
  trackId: string;
  rating: Schemas['Rating'] | null;
}

export function RatingForm({header, trackId, rating}: Props) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const setRating = useSetOwnRating(trackId);
  const form = useForm({
    resolver: zodResolver(ratingSchema),
    // A stored rating may be replaced by a newer one while the form is open.
    values: {stars: rating?.stars ?? 0, comment: rating?.comment ?? ''},
    resetOptions: {keepDirtyValues: true},
  });
  const closeSavedForm = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmission(form, saveRating);

  async function saveRating(input: Schemas['RatingInput'] | null) {
    applyTrackSummary(await setRating.mutateAsync(input));
    showToast(t(input ? 'trackDetail.rate.saved' : 'trackDetail.rate.deleted'));
    closeSavedForm();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('trackDetail.rate.deleteTitle'),
      message: t('trackDetail.rate.deleteMessage'),
      confirmLabel: t('trackDetail.rate.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveRating(null).catch(showErrorToast);
    }
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <SubmitButton
          label={t('trackDetail.rate.submit')}
          submission={submission}
          offlineMessage={t('trackDetail.ratings.offline')}
        />
      }>
      <TrackIdentity trackId={trackId} />
      <StarsField control={form.control} />
      <FormTextField
        control={form.control}
        name="comment"
        label={t('trackDetail.rate.comment')}
        placeholder={t('trackDetail.rate.commentPlaceholder')}
        hint={t('trackDetail.rate.commentHint')}
        characterLimit={fieldLimits.RatingInput.comment.maxLength}
        multiline
      />
      {rating && !submission.isSubmitting && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('trackDetail.rate.delete')}
          disabled={isOffline}
          isLoading={setRating.isPending}
          onPress={confirmDeletion}
        />
      )}
    </ScrollScreen>
  );
}
