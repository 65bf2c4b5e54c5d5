import type {Schemas} from '../../api/types';
import type {Coordinates} from '../../domain/coordinates';
import {MODAL_OPTIONS, Stack} from '../../navigation/Stack';
import {AddTrackScreen} from './AddTrackScreen';
import {EditTrackScreen} from './EditTrackScreen';
import {PickPositionScreen} from './position/PickPositionScreen';

/** PickPosition returns its result through the form's route parameters. */
type PositionResult = {pickedPosition?: Coordinates};

export type TrackAdminRoutes = {
  AddTrack: PositionResult | undefined;
  EditTrack: PositionResult & {trackId: string};
  PickPosition: {
    formRouteKey: string;
    type: Schemas['TrackType'];
    position: Coordinates | null;
  };
};

export const trackAdminScreens = (
  <Stack.Group screenOptions={MODAL_OPTIONS}>
    <Stack.Screen name="AddTrack" component={AddTrackScreen} />
    <Stack.Screen name="EditTrack" component={EditTrackScreen} />
    <Stack.Screen name="PickPosition" component={PickPositionScreen} />
  </Stack.Group>
);
