import {render} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';

import {Banner} from './Banner';

test.each([
  ['ios', 'error', [['Wrong password']]],
  ['ios', 'warning', []],
  ['android', 'error', []],
])('on %s, the tone %s announces %j', (os, tone, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', os);
  AccessibilityInfo.announceForAccessibility.mockClear();

  render(<Banner tone={tone} message="Wrong password" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    expectedCalls,
  );
});
