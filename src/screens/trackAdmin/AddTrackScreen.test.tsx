import {screen, userEvent} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing/renderScreen';
import {AddTrackScreen} from './AddTrackScreen';

function renderWithPicker(pickMedia) {
  return renderScreen(AddTrackScreen, {device: {mediaPicker: {pickMedia}}});
}

test('a video over 5 minutes is refused when it is chosen', async () => {
  await renderWithPicker(async () => ({
    formPart: {uri: 'file:///lap.mp4', name: 'lap.mp4', type: 'video/mp4'},
    previewUri: 'file:///lap.mp4',
    byteCount: 1000,
    durationSeconds: 360,
  }));

  await userEvent.press(screen.getByRole('button', {name: /Add video/}));

  expect(await screen.findByText(/over the 5 minute limit/)).toBeOnTheScreen();
  expect(screen.queryByText('Uploads when you save')).toBeNull();
});

test('a failure of the picker is reported beside the field', async () => {
  await renderWithPicker(() => Promise.reject(new Error('No file')));

  await userEvent.press(screen.getByRole('button', {name: /Add photo/}));

  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('marking a day as closed removes its sessions', async () => {
  await renderScreen(AddTrackScreen);
  await userEvent.press(screen.getByRole('switch', {name: 'Regular hours'}));
  await userEvent.press(screen.getByRole('button', {name: 'Monday, Closed'}));
  await userEvent.press(screen.getByRole('button', {name: 'Add hours'}));

  await userEvent.press(screen.getByRole('button', {name: 'Mark as closed'}));

  expect(screen.getByRole('button', {name: 'Monday, Closed'})).toBeVisible();
});
