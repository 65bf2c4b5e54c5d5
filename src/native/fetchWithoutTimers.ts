import {NetworkError} from '../api/errors';
import {REQUEST_TIMEOUT_MS} from '../api/fetchWithTimeout';

/**
 * Sends a request that has no body. React Native's `fetch` settles in a
 * `setTimeout` callback, and Android pauses timers while the app is in the
 * background. XMLHttpRequest's events and timeout are native.
 */
export function fetchWithoutTimers(request: Request): Promise<Response> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value: string, name: string) =>
      xhr.setRequestHeader(name, value),
    );
    xhr.timeout = REQUEST_TIMEOUT_MS;
    xhr.onload = () =>
      resolve(new Response(xhr.responseText, {status: xhr.status}));
    xhr.onerror = () => reject(new NetworkError(false));
    xhr.ontimeout = () => reject(new NetworkError(true));
    xhr.send();
  });
}
