import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {I18nextProvider} from 'react-i18next';

import {ApiContext} from '../../src/api/ApiContext';
import {ProfileContext} from '../../src/api/profile';
import {queryClient} from '../../src/api/queryClient';
import type {Schemas} from '../../src/api/types';
import {renderScreenLayout} from '../../src/components/FeedbackLayer';
import {
  type DeviceServices,
  DeviceServicesContext,
} from '../../src/contexts/DeviceServices';
import {i18n} from '../../src/i18n';
import {createProfile, createSignedInApi} from './accountFactories';
import {createTestDevice} from './testDevice';

const TestStack = createNativeStackNavigator();
const INITIAL_STATE = {index: 1, routes: [{name: 'Previous'}, {name: 'Test'}]};

/** What the tested screen returns to when it closes. */
function PreviousScreen() {
  return null;
}

interface ScreenOptions {
  params?: object;
  profile?: Partial<Schemas['Profile']>;
  device?: Partial<DeviceServices>;
}

/** Renders one screen for a signed-in user, inside the app's providers. */
export async function renderScreen(
  Component: ComponentType,
  {params, profile, device}: ScreenOptions = {},
) {
  const api = await createSignedInApi();
  return render(
    <I18nextProvider i18n={i18n}>
      <DeviceServicesContext value={createTestDevice(device)}>
        <ApiContext value={api}>
          <QueryClientProvider client={queryClient}>
            <ProfileContext value={createProfile(profile)}>
              <NavigationContainer initialState={INITIAL_STATE}>
                <TestStack.Navigator
                  screenOptions={{headerShown: false}}
                  screenLayout={renderScreenLayout}>
                  <TestStack.Screen
                    name="Previous"
                    component={PreviousScreen}
                  />
                  <TestStack.Screen
                    name="Test"
                    component={Component}
                    initialParams={params}
                  />
                </TestStack.Navigator>
              </NavigationContainer>
            </ProfileContext>
          </QueryClientProvider>
        </ApiContext>
      </DeviceServicesContext>
    </I18nextProvider>,
  );
}
