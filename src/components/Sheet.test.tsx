import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../dev/testing/renderScreen';
import {AppText} from './AppText';
import {BACKDROP_DELAY_MS, Sheet} from './Sheet';

const CLOSE_ANIMATION_MS = 2000;

function FiltersSheet() {
  return <Sheet label="Filters">{() => <AppText>Track type</AppText>}</Sheet>;
}

async function pressBackdropAfter(delayMs) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));
  await act(() => jest.advanceTimersByTimeAsync(CLOSE_ANIMATION_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ignores the second tap of the double tap that opened it', async () => {
  await renderScreen(FiltersSheet);

  await pressBackdropAfter(150);

  expect(screen.getByText('Track type')).toBeOnTheScreen();
});

test('closes on a later press of its backdrop', async () => {
  await renderScreen(FiltersSheet);

  await pressBackdropAfter(BACKDROP_DELAY_MS);

  expect(screen.queryByText('Track type')).not.toBeOnTheScreen();
});
