import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  createErrorResponse,
  installFakeServer,
} from '../../../dev/testing/fakeServer';
import {createNotice} from '../../../dev/testing/noticeFactories';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {useFeedbackStore} from '../../stores/feedback';
import {ComposeNoticeScreen} from './ComposeNoticeScreen';

const SEND_ROUTE = 'POST /tracks/track-1/notices';

let server;

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => {
    fireEvent.press(control);
  });
}

async function sendNotice() {
  await pressControl('Send to all riders');
  await pressControl('Send');
}

function getSentBodies() {
  return server.getRequests(SEND_ROUTE).map(({body}) => body);
}

/** The server stores the first attempt, but its answer is lost. */
async function sendWithLostAnswer() {
  server.setRoute(SEND_ROUTE, () => {
    if (getSentBodies().length === 1) {
      throw new Error('Connection reset');
    }
    return createNotice(getSentBodies()[0]);
  });
  await sendNotice();
  await screen.findByRole('button', {name: 'Retry'});
}

beforeEach(async () => {
  jest.useFakeTimers({advanceTimers: true});
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  server = installFakeServer({
    'GET /tracks/track-1/sent-notices': () => ({
      items: [],
      nextCursor: null,
      quota: {limit: 3, remaining: 2, nextAvailableAt: null},
    }),
    [SEND_ROUTE]: ({body}) => createNotice(body),
  });
  await renderScreen(ComposeNoticeScreen, {params: {trackId: 'track-1'}});
  await screen.findByText(/2 of 3 notices left/);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Flooded');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Back on Monday.');
});

test('cancelling the confirmation sends nothing', async () => {
  await pressControl('Send to all riders');

  await pressControl('Cancel');

  expect(getSentBodies()).toEqual([]);
});

test('a title over the limit is refused beside its field', async () => {
  fireEvent.changeText(screen.getByLabelText('Title'), 'x'.repeat(61));

  await pressControl('Send to all riders');

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeVisible();
});

test('closure days are not sent with another category', async () => {
  await pressControl('Closure', 'radio');
  await pressControl('Today', 'radio');
  await pressControl('Race', 'radio');

  await sendNotice();

  await screen.findByText('Notice sent');
  expect(getSentBodies()).toMatchObject([
    {category: 'race', firstDay: null, lastDay: null},
  ]);
});

test('a retry repeats the first attempt with the same id', async () => {
  await sendWithLostAnswer();

  await pressControl('Retry');

  await screen.findByText('Notice sent');
  const [firstBody, secondBody] = getSentBodies();
  expect(secondBody).toEqual(firstBody);
});

test('an edit after a lost answer is reported as not sent', async () => {
  await sendWithLostAnswer();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Very flooded');

  await sendNotice();

  expect(await screen.findByText(/these changes weren’t sent/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Very flooded');
});

test('a refusal by the daily limit keeps the form', async () => {
  server.setRoute(SEND_ROUTE, () =>
    createErrorResponse(429, 'notice_limit_reached'),
  );

  await sendNotice();

  expect(await screen.findByText('Daily notice limit reached')).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flooded');
});

test('sending is disabled with a message while offline', () => {
  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/Sending needs a connection/)).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Send to all riders'}),
  ).toBeDisabled();
});
