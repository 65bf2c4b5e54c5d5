import {act, renderHook} from '@testing-library/react-native';

import {
  createClosure,
  createDailyHours,
  createHours,
  createTrackSummary,
  TIME_ZONES_2027,
} from '../../../dev/testing/trackFactories';
import {useTimeZoneStore} from '../../stores/timeZones';
import {useOpeningStatus} from './useOpeningStatus';

const DAILY_HOURS = createDailyHours('09:00-18:00');

function renderLabels(overrides) {
  const track = createTrackSummary(overrides);
  return renderHook(() =>
    useOpeningStatus(track).labels.map(({label}) => label),
  ).result;
}

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-01-11T12:00+01:00')});
  useTimeZoneStore.setState({timeZones: TIME_ZONES_2027});
});
afterEach(() => jest.useRealTimers());

test.each([
  ['Open until 18:00', {1: ['09:00-18:00']}],
  ['Open until 02:00', {1: ['09:00-02:00']}],
  ['Open until midnight', {1: ['09:00-00:00']}],
  ['Open until Tue 18:00', {1: ['09:00-00:00'], 2: ['00:00-18:00']}],
  ['Opens today 15:00', {1: ['15:00-18:00']}],
  ['Opens Sat 09:00', {6: ['09:00-18:00']}],
  ['Opens 18 Jan 09:00', {1: ['09:00-11:00']}],
  ['Closed', {}],
])('reads "%s" at noon on a Monday', (expected, intervals) => {
  expect(renderLabels({hours: createHours(intervals)}).current).toEqual([
    expected,
  ]);
});

test.each([
  ['Closed today', {firstDay: '2027-01-11', lastDay: '2027-01-11'}],
  ['Closed until 14 Feb', {firstDay: '2027-01-11', lastDay: '2027-02-14'}],
  ['Closed until further notice', {firstDay: '2027-01-11'}],
  ['Closure notice · 2 h ago', {sentAt: '2027-01-11T08:30:00Z'}],
])('reads "%s" during a closure', (expected, closure) => {
  const labels = renderLabels({
    hours: DAILY_HOURS,
    closures: [createClosure(closure)],
  });

  expect(labels.current).toEqual([expected]);
});

test.each([
  [['Closed 16 Jan'], {firstDay: '2027-01-16', lastDay: '2027-01-16'}],
  [['Closed 16–17 Jan'], {firstDay: '2027-01-16', lastDay: '2027-01-17'}],
  [['Closed 16 Jan–2 Feb'], {firstDay: '2027-01-16', lastDay: '2027-02-02'}],
  [['Closed from 16 Jan'], {firstDay: '2027-01-16'}],
  [[], {firstDay: '2027-01-19'}],
])('adds %j for a closure that has yet to begin', (expected, closure) => {
  const labels = renderLabels({
    hours: DAILY_HOURS,
    closures: [createClosure(closure)],
  });

  expect(labels.current).toEqual(['Open until 18:00', ...expected]);
});

test('changes as time passes', () => {
  const labels = renderLabels({hours: createDailyHours('09:00-12:30')});

  act(() => jest.advanceTimersByTime(30 * 60_000));

  expect(labels.current).toEqual(['Opens Tue 09:00']);
});
