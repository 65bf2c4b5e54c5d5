export type TrackAdminRoutes = {
  AddTrack: undefined;
  EditTrack: {trackId: string};
};

export const trackAdminScreens = null;
