import {ACCOUNT_KEY_PREFIX, storage} from '../storage';
import {loadDeliveryState, updateDeliveryState} from './deliveryState';

test('an update is stored', async () => {
  await updateDeliveryState(() => ({after: 7, announcedIds: ['n1']}));

  const state = await loadDeliveryState();

  expect(state).toEqual({after: 7, announcedIds: ['n1']});
});

test.each([
  '{"after":',
  'null',
  '{"after":7}',
  '{"after":"7","announcedIds":[]}',
])('an update replaces the unreadable value %s', async storedValue => {
  await storage.setItem(`${ACCOUNT_KEY_PREFIX}noticeDelivery`, storedValue);

  await updateDeliveryState(state => ({...state, after: 9}));

  expect(await loadDeliveryState()).toEqual({after: 9, announcedIds: []});
});
