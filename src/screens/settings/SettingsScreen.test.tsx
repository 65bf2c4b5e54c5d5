import {onlineManager} from '@tanstack/react-query';
import {screen, userEvent} from '@testing-library/react-native';

import {
  createErrorResponse,
  installFakeServer,
} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {
  createPermission,
  createTestDevice,
} from '../../../dev/testing/testDevice';
import {SettingsScreen} from './SettingsScreen';

test('opens the system settings when notifications are blocked', async () => {
  const links = {...createTestDevice().links, openSystemSettings: jest.fn()};
  await renderScreen(SettingsScreen, {
    device: {links, notificationPermission: createPermission('blocked')},
  });

  await userEvent.press(
    await screen.findByRole('button', {name: 'Open settings'}),
  );

  expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('turns the switch back when saving fails', async () => {
  installFakeServer({
    'PATCH /me': () => createErrorResponse(500, 'internal_error'),
  });
  await renderScreen(SettingsScreen);

  await userEvent.press(screen.getByRole('switch', {name: 'Notifications'}));

  await screen.findByText(/^Something went wrong/);
  expect(screen.getByRole('switch', {name: 'Notifications'})).toBeChecked();
});

test.each(['Edit your details', 'Change password', 'Delete account'])(
  'disables "%s" while offline',
  async name => {
    onlineManager.setOnline(false);

    await renderScreen(SettingsScreen);

    expect(await screen.findByRole('button', {name})).toBeDisabled();
  },
);
