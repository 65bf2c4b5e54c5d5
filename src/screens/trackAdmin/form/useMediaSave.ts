import {useEffect, useRef, useState} from 'react';

import {useApi} from '../../../api/ApiContext';
import {deleteMedia, type MediaKind, uploadMedia} from '../../../api/uploads';
import type {MediaChange} from './trackFormValues';

export interface UploadProgress {
  kind: MediaKind;
  percent: number;
}

/** Uploads or deletes one file at a time. Unmounting cancels the upload. */
export function useMediaSave() {
  const api = useApi();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const controller = useRef(new AbortController());

  // The controller stays aborted, so that no later upload starts.
  useEffect(() => () => controller.current.abort(), []);

  function cancelUpload(): void {
    controller.current.abort();
    controller.current = new AbortController();
  }

  function reportProgress(kind: MediaKind, fraction: number): void {
    const percent = Math.floor(fraction * 100);
    setProgress(previous =>
      previous?.percent === percent ? previous : {kind, percent},
    );
  }

  /** Resolves to the track's new media key. */
  async function saveMedia(
    trackId: string,
    kind: MediaKind,
    change: NonNullable<MediaChange>,
  ): Promise<string | null> {
    if (change === 'removed') {
      await deleteMedia(api, trackId, kind);
      return null;
    }
    return uploadMedia(api, {
      trackId,
      kind,
      file: change,
      signal: controller.current.signal,
      onProgress: fraction => reportProgress(kind, fraction),
    }).finally(() => setProgress(null));
  }

  return {saveMedia, progress, cancelUpload};
}
