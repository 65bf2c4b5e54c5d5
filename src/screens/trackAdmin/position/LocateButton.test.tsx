import {screen, userEvent} from '@testing-library/react-native';

import {renderScreen} from '../../../../dev/testing/renderScreen';
import {createPermission} from '../../../../dev/testing/testDevice';
import {LocateButton} from './LocateButton';

test.each([
  ['blocked', /^Location is off for Berm/],
  ['granted', /^Your location wasn’t found/],
] as const)(
  'explains a missing position when the permission is %s',
  async (permission, expectedMessage) => {
    const onLocated = jest.fn();
    const location = {
      ...createPermission(permission),
      getCurrentPosition: async () => null,
    };
    await renderScreen(() => <LocateButton onLocated={onLocated} />, {
      device: {location},
    });

    await userEvent.press(
      screen.getByRole('button', {name: 'Use my location'}),
    );

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(onLocated).not.toHaveBeenCalled();
  },
);
