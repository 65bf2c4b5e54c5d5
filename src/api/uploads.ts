import type {PickedMedia} from '../contexts/deviceTypes';
import type {ApiClient} from './client';
import {ApiError, NetworkError, unwrap} from './errors';
import {uploadLimits} from './fieldLimits';
import {createTrackParams} from './trackParams';
import type {Schemas} from './types';

export type MediaKind = 'photo' | 'video';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const INACTIVITY_TIMEOUT_MS = 30_000;
/** Applies after the last byte, while the server converts the file. */
export const PROCESSING_TIMEOUT_MS = 120_000;

export class UploadCancelledError extends Error {
  constructor() {
    super('Upload was aborted by its signal');
    this.name = 'UploadCancelledError';
  }
}

interface Upload {
  trackId: string;
  kind: MediaKind;
  file: PickedMedia;
  signal: AbortSignal;
  /** Receives the fraction of the file that was sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The error that the server would answer with, known before sending. */
export function findExceededLimit(
  kind: MediaKind,
  {byteCount, durationSeconds}: PickedMedia,
) {
  if ((byteCount ?? 0) > uploadLimits[`upload_track_${kind}`].maxBytes) {
    return `${kind}_too_large` as const;
  }
  // The server tolerates half a second over the limit.
  return Math.round(durationSeconds ?? 0) >
    uploadLimits.upload_track_video.maxSeconds
    ? 'video_too_long'
    : null;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function sendFile(
  api: ApiClient,
  {trackId, kind, file, signal, onProgress}: Upload,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      reject(new UploadCancelledError());
      return;
    }
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let timer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);

    request.upload.addEventListener('progress', ({loaded, total}) => {
      const fraction = total > 0 ? loaded / total : 0;
      clearTimeout(timer);
      timer = setTimeout(
        abortRequest,
        fraction < 1 ? INACTIVITY_TIMEOUT_MS : PROCESSING_TIMEOUT_MS,
      );
      onProgress(fraction);
    });
    request.addEventListener('load', () => resolve(request));
    request.addEventListener('error', () => reject(new NetworkError(false)));
    request.addEventListener('timeout', () => reject(new NetworkError(true)));
    request.addEventListener('abort', () =>
      reject(
        signal.aborted ? new UploadCancelledError() : new NetworkError(true),
      ),
    );
    request.addEventListener('loadend', () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    });
    signal.addEventListener('abort', abortRequest);

    const body = new FormData();
    body.append('file', file.formPart as Blob);
    request.open('POST', `${api.baseUrl}/tracks/${trackId}/${kind}`);
    request.setRequestHeader('Authorization', `Bearer ${api.getAccessToken()}`);
    request.responseType = 'json';
    request.send(body);
    onProgress(0);
  });
}

/** Replaces the track's photo or video, and resolves to its new media key. */
export async function uploadMedia(
  api: ApiClient,
  upload: Upload,
): Promise<string> {
  let request = await sendFile(api, upload);
  if (request.status === 401 && (await api.refreshTokens())) {
    request = await sendFile(api, upload);
  }
  if (request.status !== 200) {
    throw new ApiError(request.status, request.response);
  }
  const keys: Schemas['PhotoUpload'] & Schemas['VideoUpload'] =
    request.response;
  return keys[`${upload.kind}Key`];
}

export function deleteMedia(api: ApiClient, trackId: string, kind: MediaKind) {
  return unwrap(
    api.http.DELETE(`/tracks/{track_id}/${kind}`, {
      params: createTrackParams(trackId),
    }),
  );
}
