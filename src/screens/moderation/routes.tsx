import {MODAL_OPTIONS, Stack} from '../../navigation/Stack';
import {FindTrackScreen} from './FindTrackScreen';
import {ModerateRatingsScreen} from './ModerateRatingsScreen';
import {ModerateTrackScreen} from './ModerateTrackScreen';
import {OrphanedTracksScreen} from './OrphanedTracksScreen';
import {RejectTrackScreen} from './RejectTrackScreen';

export type ModerationRoutes = {
  FindTrack: undefined;
  OrphanedTracks: undefined;
  ModerateTrack: {trackId: string};
  ModerateRatings: {trackId: string};
  RejectTrack: {trackId: string; name: string};
};

export const moderationScreens = (
  <>
    <Stack.Screen name="FindTrack" component={FindTrackScreen} />
    <Stack.Screen name="OrphanedTracks" component={OrphanedTracksScreen} />
    <Stack.Screen name="ModerateTrack" component={ModerateTrackScreen} />
    <Stack.Screen name="ModerateRatings" component={ModerateRatingsScreen} />
    <Stack.Screen
      name="RejectTrack"
      component={RejectTrackScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
