import {screen, userEvent} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing/renderScreen';
import {
  createClosure,
  createDailyHours,
  createTrackSummary,
  TIME_ZONES_2027,
} from '../../../dev/testing/trackFactories';
import {useTimeZoneStore} from '../../stores/timeZones';
import {type PartialTrackDetail, TrackInfo} from './TrackInfo';

const hours = createDailyHours('09:00-18:00');

function renderInfo(overrides: Partial<PartialTrackDetail>) {
  const track = {...createTrackSummary(), ...overrides};
  useTimeZoneStore.setState({timeZones: TIME_ZONES_2027});
  return renderScreen(() => <TrackInfo track={track} />);
}

test('expands today’s hours into the week', async () => {
  await renderInfo({hours});

  await userEvent.press(
    screen.getByRole('button', {name: 'Today: 09:00 – 18:00'}),
  );

  expect(screen.getAllByRole('listitem')).toHaveLength(7);
});

test('does not present the usual hours as today’s during a closure', async () => {
  await renderInfo({
    hours,
    closures: [createClosure({firstDay: '2020-01-01'})],
  });

  expect(
    screen.getByRole('button', {name: 'Usual opening hours'}),
  ).toBeVisible();
});

test('does not present unknown hours as closed', async () => {
  await renderInfo({hours: []});

  expect(screen.getByText('Opening hours not listed')).toBeVisible();
  expect(screen.queryByText(/Closed/)).toBeNull();
});
