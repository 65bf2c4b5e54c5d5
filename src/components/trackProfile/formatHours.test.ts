import {createHours} from '../../../dev/testing/trackFactories';
import {formatDayHours} from './formatHours';

test.each([
  ['a closed day', undefined, ['Closed']],
  ['a whole day', ['00:00-00:00'], ['Open all day']],
  ['an interval past midnight', ['20:00-02:00'], ['20:00 – 02:00']],
  [
    'a split day in order',
    ['16:00-20:00', '09:00-13:00'],
    ['09:00 – 13:00', '16:00 – 20:00'],
  ],
])('formats %s', (_, intervals, expectedTexts) => {
  const hours = createHours({5: ['10:00-11:00'], 6: intervals});

  const texts = formatDayHours(hours, 6);

  expect(texts).toEqual(expectedTexts);
});
