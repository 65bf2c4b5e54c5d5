import {fetchWithoutTimers} from './fetchWithoutTimers';

function startRequest() {
  const xhr = {open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn()};
  global.XMLHttpRequest = jest.fn(() => xhr);
  const result = fetchWithoutTimers(
    new Request('https://berm.test/notices/updates', {
      headers: {Authorization: 'Bearer poll'},
    }),
  );
  return {xhr, result};
}

test('the request keeps its method, URL and headers', () => {
  const {xhr} = startRequest();

  expect(xhr.open).toHaveBeenCalledWith(
    'GET',
    'https://berm.test/notices/updates',
  );
  expect(xhr.setRequestHeader).toHaveBeenCalledWith(
    'authorization',
    'Bearer poll',
  );
});

test('an answer resolves while timers are paused', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const {xhr, result} = startRequest();

  Object.assign(xhr, {status: 401, responseText: '{"code":"unauthenticated"}'});
  xhr.onload();

  const response = await result;
  expect(response.status).toBe(401);
  expect(await response.json()).toEqual({code: 'unauthenticated'});
});

test.each([
  ['onerror', false],
  ['ontimeout', true],
])('%s rejects with isTimeout %s', async (handlerName, isTimeout) => {
  const {xhr, result} = startRequest();

  xhr[handlerName]();

  await expect(result).rejects.toMatchObject({isTimeout});
});
