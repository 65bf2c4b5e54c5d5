import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {ProfileContext, useProfileQuery} from '../api/profile';
import {renderScreenLayout} from '../components/FeedbackLayer';
import {authScreens} from '../screens/auth/routes';
import {LaunchScreen} from '../screens/LaunchScreen';
import {LocationPromptScreen} from '../screens/location/LocationPromptScreen';
import {locationScreens} from '../screens/location/routes';
import {useLocationOnboarding} from '../screens/location/useLocationOnboarding';
import {moderationScreens} from '../screens/moderation/routes';
import {noticeScreens} from '../screens/notices/routes';
import {ProfileUnavailableScreen} from '../screens/ProfileUnavailableScreen';
import {LegalScreen} from '../screens/settings/LegalScreen';
import {settingsScreens} from '../screens/settings/routes';
import {trackAdminScreens} from '../screens/trackAdmin/routes';
import {trackDetailScreens} from '../screens/trackDetail/routes';
import {trackScreens} from '../screens/tracks/routes';
import {useCatalogEffects} from '../screens/tracks/useCatalogEffects';
import {useSessionStore} from '../stores/session';
import {useTheme} from '../theme';
import {MainTabs} from './MainTabs';
import {Stack} from './Stack';

function StackHost({children}: {children: ReactElement}) {
  const {isDark} = useTheme();
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={renderScreenLayout}>
        {children}
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInNavigator() {
  const onboarding = useLocationOnboarding();
  useCatalogEffects();

  if (onboarding === 'restoring') {
    return <LaunchScreen />;
  }
  return (
    // A new key ends the onboarding screens and starts at the first tab.
    <StackHost key={onboarding}>
      <>
        {onboarding === 'required' ? (
          <Stack.Screen
            name="LocationPrompt"
            component={LocationPromptScreen}
          />
        ) : (
          <Stack.Screen name="MainTabs" component={MainTabs} />
        )}
        {locationScreens}
        {trackScreens}
        {trackDetailScreens}
        {noticeScreens}
        {trackAdminScreens}
        {moderationScreens}
        {settingsScreens}
      </>
    </StackHost>
  );
}

function ProfileGate() {
  const profileQuery = useProfileQuery();
  if (!profileQuery.data) {
    return <ProfileUnavailableScreen query={profileQuery} />;
  }
  return (
    <ProfileContext value={profileQuery.data}>
      <SignedInNavigator />
    </ProfileContext>
  );
}

export function RootNavigator() {
  const status = useSessionStore(state => state.status);

  if (status === 'restoring') {
    return <LaunchScreen />;
  }
  return status === 'signedIn' ? (
    <ProfileGate />
  ) : (
    <StackHost>{authScreens}</StackHost>
  );
}
