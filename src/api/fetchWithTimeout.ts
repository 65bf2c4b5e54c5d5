import {NetworkError} from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with NetworkError, unless the caller aborted `request.signal`. */
export async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await fetch(request, {signal: controller.signal});
  } catch (error) {
    throw request.signal.aborted
      ? error
      : new NetworkError(controller.signal.aborted);
  } finally {
    clearTimeout(timer);
  }
}
