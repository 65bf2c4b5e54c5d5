export type TrackDetailRoutes = {TrackDetail: {trackId: string}};

export const trackDetailScreens = null;
