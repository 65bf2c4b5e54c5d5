export type TrackRoutes = {Filters: undefined};

export const trackScreens = null;
