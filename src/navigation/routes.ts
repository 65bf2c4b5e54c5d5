import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {AuthRoutes} from '../screens/auth/routes';
import type {LocationRoutes} from '../screens/location/routes';
import type {ModerationRoutes} from '../screens/moderation/routes';
import type {NoticeRoutes} from '../screens/notices/routes';
import type {SettingsRoutes} from '../screens/settings/routes';
import type {TrackAdminRoutes} from '../screens/trackAdmin/routes';
import type {TrackDetailRoutes} from '../screens/trackDetail/routes';
import type {TrackRoutes} from '../screens/tracks/routes';

export type TabRoutes = {
  Tracks: undefined;
  Notices: undefined;
  MyTracks: undefined;
  Moderation: undefined;
  Settings: undefined;
};

/** Each flow declares its own routes beside its screens. */
export type StackRoutes = AuthRoutes &
  LocationRoutes &
  ModerationRoutes &
  NoticeRoutes &
  SettingsRoutes &
  TrackAdminRoutes &
  TrackDetailRoutes &
  TrackRoutes & {
    MainTabs: NavigatorScreenParams<TabRoutes> | undefined;
    LocationPrompt: undefined;
    Legal: undefined;
  };

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // Types the result of useNavigation().
    interface RootParamList extends StackRoutes {}
  }
}
