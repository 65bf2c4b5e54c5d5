import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import {useProfile} from '../api/profile';
import {ModerationScreen} from '../screens/moderation/ModerationScreen';
import {useWaitingCount} from '../screens/moderation/useWaitingCount';
import {InboxScreen} from '../screens/notices/InboxScreen';
import {useNoticeEffects} from '../screens/notices/useNoticeEffects';
import {useUnreadCount} from '../screens/notices/useUnreadCount';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {MyTracksScreen} from '../screens/trackAdmin/MyTracksScreen';
import {TracksScreen} from '../screens/tracks/TracksScreen';
import {useOpenLinkedTrack} from './deepLinks';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function MainTabs() {
  const {administeredTrackIds, role} = useProfile();
  const unreadCount = useUnreadCount();
  const waitingCount = useWaitingCount();
  useNoticeEffects();
  useOpenLinkedTrack();

  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tab.Screen name="Tracks" component={TracksScreen} />
      <Tab.Screen
        name="Notices"
        component={InboxScreen}
        options={{tabBarBadge: unreadCount}}
      />
      {administeredTrackIds.length > 0 && (
        <Tab.Screen name="MyTracks" component={MyTracksScreen} />
      )}
      {role === 'platform_admin' && (
        <Tab.Screen
          name="Moderation"
          component={ModerationScreen}
          options={{tabBarBadge: waitingCount}}
        />
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
