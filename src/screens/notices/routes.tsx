import {MODAL_OPTIONS, Stack} from '../../navigation/Stack';
import {ComposeNoticeScreen} from './ComposeNoticeScreen';
import {SentNoticesScreen} from './SentNoticesScreen';

export type NoticeRoutes = {
  /** `isReopening` prefills an "Open again" notice. */
  ComposeNotice: {trackId: string; isReopening?: boolean};
  SentNotices: {trackId: string};
};

export const noticeScreens = (
  <Stack.Group screenOptions={MODAL_OPTIONS}>
    <Stack.Screen name="ComposeNotice" component={ComposeNoticeScreen} />
    <Stack.Screen name="SentNotices" component={SentNoticesScreen} />
  </Stack.Group>
);
