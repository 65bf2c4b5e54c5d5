import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';

import {
  createErrorResponse,
  installFakeServer,
} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {
  createRating,
  createRatingPage,
} from '../../../dev/testing/trackDetailFactories';
import {queryClient} from '../../api/queryClient';
import type {Schemas} from '../../api/types';
import {RateTrackScreen} from './RateTrackScreen';

const SAVE_ROUTE = 'PUT /tracks/rojo/rating';
const LIST_ROUTE = 'GET /tracks/rojo/ratings';

async function renderForm(ownRating: Schemas['Rating'] | null = null) {
  const server = installFakeServer({
    [LIST_ROUTE]: () => createRatingPage({ownRating}),
    [SAVE_ROUTE]: () => createErrorResponse(403, 'forbidden'),
  });
  await renderScreen(RateTrackScreen, {params: {trackId: 'rojo'}});
  await screen.findByText('How was your ride?');
  return server;
}

function getCommentField() {
  return screen.getByLabelText('Comment (optional)');
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', {name: 'Save rating'}));
}

test('starts from the rider’s own rating', async () => {
  await renderForm(createRating({stars: 4, comment: 'Good dirt.'}));

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    '4 stars',
  );
  expect(getCommentField()).toHaveDisplayValue('Good dirt.');
});

test('asks for stars instead of sending a rating without them', async () => {
  const server = await renderForm();

  await pressSave();

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeVisible();
  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('refuses a comment of 501 characters', async () => {
  const server = await renderForm(createRating());
  await userEvent.paste(getCommentField(), 'a'.repeat(501));

  await pressSave();

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeVisible();
  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('shows the server’s refusal', async () => {
  await renderForm(createRating());

  await pressSave();

  expect(await screen.findByText('Not allowed')).toBeVisible();
});

test('keeps a typed comment when a newer rating arrives', async () => {
  const server = await renderForm(createRating({stars: 4}));
  await userEvent.paste(getCommentField(), 'Typed here.');
  server.setRoute(LIST_ROUTE, () =>
    createRatingPage({
      ownRating: createRating({stars: 2, comment: 'Typed elsewhere.'}),
    }),
  );

  await act(() => queryClient.invalidateQueries());

  await screen.findByRole('radio', {name: '2 stars', checked: true});
  expect(getCommentField()).toHaveDisplayValue('Typed here.');
});

test('disables saving and deleting while offline, and says why', async () => {
  await renderForm(createRating());

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/Rating needs a connection/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Save rating'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Delete rating'})).toBeDisabled();
});
