export type ModerationRoutes = {ModerateTrack: {trackId: string}};

export const moderationScreens = null;
