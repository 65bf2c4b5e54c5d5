import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {ApiError, isTransientError} from '../../../api/errors';
import type {Schemas} from '../../../api/types';
import type {MediaKind} from '../../../api/uploads';
import {useDiscardGuard} from '../../../forms/useDiscardGuard';
import {useSubmission} from '../../../forms/useSubmission';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {showToast} from '../../../stores/feedback';
import {useConfirmNewTrack} from '../../../components/trackAdmin/useNearbyTracks';
import {useTrackCache} from '../../../components/trackAdmin/useTrackCache';
import {
  createFormValues,
  type TrackFieldName,
  trackFormSchema,
  type ValidTrackValues,
} from './trackFormValues';
import {useMediaSave} from './useMediaSave';
import {useTrackDetailsSave} from './useTrackDetailsSave';

type TrackDetail = Schemas['TrackDetail'];

/** Why a save stopped although the server had answered for the details. */
export type SaveInterruption =
  {conflictNames: TrackFieldName[]} | {failedKind: MediaKind; error: unknown};

const MEDIA_KINDS: MediaKind[] = ['photo', 'video'];

function getSuccessKey(initialTrack: TrackDetail | null) {
  if (!initialTrack) {
    return 'submitted';
  }
  return initialTrack.status === 'rejected' ? 'resubmitted' : 'saved';
}

/** Saves the details first, because an upload needs a track that exists. */
export function useTrackForm(initialTrack: TrackDetail | null) {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(trackFormSchema),
    defaultValues: createFormValues(initialTrack),
    // useScrollToError also reaches the fields that cannot take the focus.
    shouldFocusError: false,
  });
  const [storedTrack, setStoredTrack] = useState(initialTrack);
  const [interruption, setInterruption] = useState<SaveInterruption>();
  const closeSavedForm = useDiscardGuard(form.formState.isDirty);
  const confirmNewTrack = useConfirmNewTrack();
  const saveDetails = useTrackDetailsSave(form, storedTrack);
  const {saveMedia, progress, cancelUpload} = useMediaSave();
  const {applyTrack, reloadTrackData} = useTrackCache();

  function storeTrack(track: TrackDetail): TrackDetail {
    setStoredTrack(track);
    applyTrack(track);
    return track;
  }

  function reportMediaFailure(failedKind: MediaKind, error: unknown): void {
    if (error instanceof ApiError && !isTransientError(error)) {
      form.setError(failedKind, {message: getErrorMessage(error)});
    }
    setInterruption({failedKind, error});
  }

  /** Resolves to whether everything was saved. */
  async function saveTrack(values: ValidTrackValues): Promise<boolean> {
    const {conflictNames, ...result} = await saveDetails(values);
    let track = storeTrack(result.track);
    if (conflictNames.length > 0) {
      setInterruption({conflictNames});
      return false;
    }
    for (const kind of MEDIA_KINDS) {
      const change = values[kind];
      if (change === null) {
        continue;
      }
      try {
        const mediaKey = await saveMedia(track.id, kind, change);
        track = storeTrack({...track, [`${kind}Key`]: mediaKey});
        form.setValue(kind, null, {shouldDirty: true});
      } catch (error) {
        reportMediaFailure(kind, error);
        return false;
      }
    }
    return true;
  }

  const submission = useSubmission(form, async values => {
    Keyboard.dismiss();
    setInterruption(undefined);
    if (!storedTrack && !(await confirmNewTrack(values.position))) {
      return;
    }
    const isComplete = await saveTrack(values);
    const reload = reloadTrackData();
    if (!isComplete) {
      return;
    }
    await reload;
    showToast(t(`trackAdmin.form.${getSuccessKey(initialTrack)}`));
    closeSavedForm();
  });

  return {form, storedTrack, submission, interruption, progress, cancelUpload};
}
