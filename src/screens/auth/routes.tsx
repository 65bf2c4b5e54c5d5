import {Stack} from '../../navigation/Stack';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {RegisterScreen} from './RegisterScreen';
import {SignInScreen} from './SignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: {email: string};
};

export const authScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
  </>
);
