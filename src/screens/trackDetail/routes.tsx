import type {Schemas} from '../../api/types';
import {MODAL_OPTIONS, SHEET_OPTIONS, Stack} from '../../navigation/Stack';
import {ClaimTrackScreen} from './ClaimTrackScreen';
import {RateTrackScreen} from './RateTrackScreen';
import {ReportRatingScreen} from './ReportRatingScreen';
import {ReportTrackScreen} from './ReportTrackScreen';
import {TrackDetailScreen} from './TrackDetailScreen';

export type TrackDetailRoutes = {
  TrackDetail: {trackId: string};
  RateTrack: {trackId: string};
  ClaimTrack: {trackId: string};
  ReportTrack: {trackId: string};
  ReportRating: {rating: Schemas['Rating']};
};

export const trackDetailScreens = (
  <>
    <Stack.Screen
      name="TrackDetail"
      component={TrackDetailScreen}
      options={SHEET_OPTIONS}
    />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="RateTrack" component={RateTrackScreen} />
      <Stack.Screen name="ClaimTrack" component={ClaimTrackScreen} />
      <Stack.Screen name="ReportTrack" component={ReportTrackScreen} />
      <Stack.Screen name="ReportRating" component={ReportRatingScreen} />
    </Stack.Group>
  </>
);
