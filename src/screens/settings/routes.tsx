import {Stack} from '../../navigation/Stack';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {CreditsScreen} from './CreditsScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {PersonalDetailsScreen} from './PersonalDetailsScreen';

export type SettingsRoutes = {
  PersonalDetails: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Credits: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </>
);
