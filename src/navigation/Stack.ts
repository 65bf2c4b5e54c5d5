import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type {StackRoutes} from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** For a screen that renders a Sheet over the previous screen. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: {backgroundColor: 'transparent'},
};

/** For a screen with a close button, which can also open above a sheet. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
};
