import {omit} from 'lodash-es';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';

import {useApi} from '../../../api/ApiContext';
import {ApiError} from '../../../api/errors';
import {createTrack, fetchTrack, updateTrack} from '../../../api/trackAdmin';
import type {Schemas} from '../../../api/types';
import {
  createFormValues,
  mergeFormValues,
  type TrackFieldName,
  type TrackFormValues,
  type ValidTrackValues,
} from './trackFormValues';

type TrackDetail = Schemas['TrackDetail'];

export type TrackFormState = UseFormReturn<
  TrackFormValues,
  unknown,
  ValidTrackValues
>;

interface DetailsResult {
  /** The version that the server now holds. */
  track: TrackDetail;
  /** Unless this is empty, nothing was saved and the form holds a merge. */
  conflictNames: TrackFieldName[];
}

function createRequestFields({position, ...values}: ValidTrackValues) {
  return {...omit(values, 'photo', 'video'), ...position};
}

/** Returns the function that creates the track, or updates `storedTrack`. */
export function useTrackDetailsSave(
  form: TrackFormState,
  storedTrack: TrackDetail | null,
): (values: ValidTrackValues) => Promise<DetailsResult> {
  const api = useApi();
  // A retry repeats the identifier, so a lost answer creates no duplicate.
  const [newTrackId] = useState(() => createUuid());

  async function sendDetails(
    values: ValidTrackValues,
    baseTrack: TrackDetail | null,
  ): Promise<DetailsResult> {
    const fields = createRequestFields(values);
    const track = await (baseTrack
      ? updateTrack(api, baseTrack.id, {...fields, version: baseTrack.version})
      : createTrack(api, {...fields, id: newTrackId}));
    form.resetDefaultValues({...form.getValues(), photo: null, video: null});
    return {track, conflictNames: []};
  }

  async function resolveConflict(
    values: ValidTrackValues,
    baseTrack: TrackDetail,
  ): Promise<DetailsResult> {
    const track = await fetchTrack(api, baseTrack.id);
    const remote = createFormValues(track);
    const merge = mergeFormValues({
      base: createFormValues(baseTrack),
      local: form.getValues(),
      remote,
    });
    if (merge.conflictNames.length === 0) {
      // For example, the other save was this form's own, and its answer was lost.
      return sendDetails(values, track);
    }
    form.setValues(merge.values);
    form.resetDefaultValues(remote);
    return {track, conflictNames: merge.conflictNames};
  }

  return values =>
    sendDetails(values, storedTrack).catch(error => {
      const isOutdated =
        error instanceof ApiError && error.code === 'version_conflict';
      if (isOutdated && storedTrack) {
        return resolveConflict(values, storedTrack);
      }
      throw error;
    });
}
