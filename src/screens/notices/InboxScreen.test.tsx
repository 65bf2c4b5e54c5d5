import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createFakePush, FAKE_PUSH_TOKEN} from '../../../dev/fakePush';
import {
  createErrorResponse,
  installFakeServer,
} from '../../../dev/testing/fakeServer';
import {
  createInboxPage,
  createNotice,
  createNoticeFrame,
} from '../../../dev/testing/noticeFactories';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createPermission} from '../../../dev/testing/testDevice';
import {InboxScreen} from './InboxScreen';
import {useNoticeEffects} from './useNoticeEffects';

function InboxWithEffects() {
  useNoticeEffects();
  return <InboxScreen />;
}

async function renderInbox(device = {}) {
  const page = createInboxPage([createNotice({title: 'Night series'})]);
  const server = installFakeServer({
    'GET /notices': () => page,
    'PUT /me/push-token': () => null,
  });
  const pushGateway = device.pushGateway ?? createFakePush();
  await renderScreen(InboxWithEffects, {
    device: {...device, pushGateway},
    profile: {followedTrackIds: ['followed-track']},
  });
  await screen.findByText('Night series');
  return {server, pushGateway};
}

beforeEach(() => jest.useFakeTimers());

test('a pushed notice of a followed track comes first, without a request', async () => {
  const {server, pushGateway} = await renderInbox();
  const requestCount = server.getRequests('GET /notices').length;
  const notice = createNotice({trackId: 'followed-track', title: 'Flooded'});

  act(() => pushGateway.emitNotice(createNoticeFrame(notice)));

  await screen.findByText('Tracks you follow');
  const titles = screen.getAllByText(/Flooded|Night series/);
  expect(titles[0]).toHaveTextContent('Flooded');
  expect(server.getRequests('GET /notices')).toHaveLength(requestCount);
});

test('a failed "Mark all read" is reported and undone', async () => {
  const {server} = await renderInbox();
  server.setRoute('POST /notices/read', () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  fireEvent.press(screen.getByRole('button', {name: 'Mark all read'}));

  expect(await screen.findByText(/Berm is unavailable/)).toBeVisible();
  expect(await screen.findByLabelText('Unread')).toBeVisible();
});

test.each([
  [false, FAKE_PUSH_TOKEN],
  [true, null],
])(
  'with isPermissionDenied %s, the server gets the push token %s',
  async (isPermissionDenied, pushToken) => {
    const pushGateway = createFakePush({isPermissionDenied});

    const {server} = await renderInbox({pushGateway});

    await waitFor(() =>
      expect(server.getRequests('PUT /me/push-token')).toMatchObject([
        {body: {pushToken}},
      ]),
    );
  },
);

test('the system asks for permission only when the rider accepts alerts', async () => {
  const requestPermission = jest.fn(async () => 'granted');
  await renderInbox({
    notificationPermission: {...createPermission('denied'), requestPermission},
  });
  const button = await screen.findByRole('button', {name: 'Turn on alerts'});
  const earlierCallCount = requestPermission.mock.calls.length;

  await act(async () => fireEvent.press(button));

  expect(earlierCallCount).toBe(0);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});
