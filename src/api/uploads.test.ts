import {createSignedInApi} from '../../dev/testing/accountFactories';
import {installFakeServer} from '../../dev/testing/fakeServer';
import {
  findExceededLimit,
  INACTIVITY_TIMEOUT_MS,
  PROCESSING_TIMEOUT_MS,
  UploadCancelledError,
  uploadMedia,
} from './uploads';

const MEGABYTE = 1024 * 1024;
const FILE = {
  formPart: new Blob(['content']),
  previewUri: 'file:///photo.jpg',
  byteCount: 7,
  durationSeconds: null,
};

let requests: FakeRequest[];

/** The part of the platform's XMLHttpRequest that an upload uses. */
class FakeRequest extends EventTarget {
  upload = new EventTarget();
  headers = new Map();
  url = '';
  status = 0;
  response: unknown = null;
  isAborted = false;

  open(_method, url) {
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers.set(name, value);
  }

  send() {
    requests.push(this);
  }

  abort() {
    this.isAborted = true;
    this.finish('abort');
  }

  finish(eventType) {
    this.dispatchEvent(new Event(eventType));
    this.dispatchEvent(new Event('loadend'));
  }

  reportProgress(loaded) {
    const event = Object.assign(new Event('progress'), {loaded, total: 100});
    this.upload.dispatchEvent(event);
  }

  respond(status, response) {
    Object.assign(this, {status, response});
    this.finish('load');
  }
}

async function startUpload() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = uploadMedia(await createSignedInApi(), {
    trackId: 'track-1',
    kind: 'photo',
    file: FILE,
    signal: controller.signal,
    onProgress,
  });
  return {result, controller, onProgress};
}

beforeEach(() => {
  requests = [];
  Object.assign(globalThis, {XMLHttpRequest: FakeRequest});
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('uploadMedia', () => {
  test('resolves to the new media key', async () => {
    const {result} = await startUpload();

    requests[0].respond(200, {photoKey: 'new.jpg'});

    await expect(result).resolves.toBe('new.jpg');
    expect(requests[0].url).toMatch(/\/tracks\/track-1\/photo$/);
  });

  test('reports the fraction that was sent', async () => {
    const {onProgress} = await startUpload();

    requests[0].reportProgress(25);

    expect(onProgress.mock.calls).toEqual([[0], [0.25]]);
  });

  test('rejects with the server’s error code', async () => {
    const {result} = await startUpload();

    requests[0].respond(415, {code: 'unsupported_photo'});

    await expect(result).rejects.toMatchObject({code: 'unsupported_photo'});
  });

  test('rejects with a network error when the connection fails', async () => {
    const {result} = await startUpload();

    requests[0].finish('error');

    await expect(result).rejects.toMatchObject({isTimeout: false});
  });

  test('aborts the request when it is cancelled', async () => {
    const {result, controller} = await startUpload();

    controller.abort();

    await expect(result).rejects.toBeInstanceOf(UploadCancelledError);
    expect(requests[0].isAborted).toBe(true);
  });

  test('times out when no progress is reported', async () => {
    const {result} = await startUpload();

    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({isTimeout: true});
  });

  test('does not time out while a slow upload makes progress', async () => {
    await startUpload();

    for (const loaded of [10, 20, 30]) {
      jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
      requests[0].reportProgress(loaded);
    }

    expect(requests[0].isAborted).toBe(false);
  });

  test('waits longer for the answer after the last byte', async () => {
    await startUpload();

    requests[0].reportProgress(100);
    jest.advanceTimersByTime(PROCESSING_TIMEOUT_MS - 1);

    expect(requests[0].isAborted).toBe(false);
  });

  test('sends the file again with a refreshed token after a 401', async () => {
    installFakeServer({
      'POST /auth/refresh': () => ({
        accessToken: 'fresh',
        refreshToken: 'next',
      }),
    });
    const {result} = await startUpload();

    requests[0].respond(401, {code: 'unauthenticated'});
    await jest.advanceTimersByTimeAsync(1);
    requests[1].respond(200, {photoKey: 'new.jpg'});

    await expect(result).resolves.toBe('new.jpg');
    expect(requests[1].headers.get('Authorization')).toBe('Bearer fresh');
  });
});

test.each([
  ['photo', 10 * MEGABYTE, null, null],
  ['photo', 10 * MEGABYTE + 1, null, 'photo_too_large'],
  ['video', 200 * MEGABYTE, 300, null],
  ['video', 200 * MEGABYTE + 1, 10, 'video_too_large'],
  ['video', MEGABYTE, 301, 'video_too_long'],
  ['video', null, null, null],
] as const)(
  'findExceededLimit for a %s of %s bytes and %s seconds returns %s',
  (kind, byteCount, durationSeconds, expectedCode) => {
    const file = {...FILE, byteCount, durationSeconds};

    expect(findExceededLimit(kind, file)).toBe(expectedCode);
  },
);
