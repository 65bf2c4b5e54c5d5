export type NoticeRoutes = {
  ComposeNotice: {trackId: string};
  SentNotices: {trackId: string};
};

export const noticeScreens = null;
