import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing/renderScreen';
import type {VideoViewProps} from '../../contexts/deviceTypes';
import {PLAYBACK_FAILED_MESSAGE} from './playerHtml';
import {TrackVideo} from './TrackVideo';

async function renderVideo() {
  const VideoView = jest.fn((_: VideoViewProps) => null);
  await renderScreen(() => <TrackVideo videoKey="lap.mp4" />, {
    device: {VideoView},
  });
  return VideoView;
}

async function startPlayback(): Promise<VideoViewProps> {
  const VideoView = await renderVideo();
  await userEvent.press(screen.getByRole('button', {name: /^Play/}));
  return VideoView.mock.calls[0][0];
}

test('loads no player until the poster is pressed', async () => {
  const VideoView = await renderVideo();

  expect(VideoView).not.toHaveBeenCalled();
});

test('gives the player the video and its poster', async () => {
  const {html} = await startPlayback();

  expect(html).toContain('src="https://berm.test/media/lap.mp4"');
  expect(html).toContain('poster="https://berm.test/media/lap.mp4/thumbnail"');
});

test.each<[string, (player: VideoViewProps) => void]>([
  ['the video', player => player.onMessage(PLAYBACK_FAILED_MESSAGE)],
  ['the page', player => player.onError()],
])('offers Retry when %s fails', async (_, reportFailure) => {
  const player = await startPlayback();

  act(() => reportFailure(player));

  expect(screen.getByText('Video unavailable')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
});

test('says that watching needs a connection while offline', async () => {
  onlineManager.setOnline(false);

  await renderVideo();

  expect(screen.getByText(/Watching needs a connection/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeDisabled();
});
