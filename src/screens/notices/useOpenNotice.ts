import {useNavigation} from '@react-navigation/native';

import {useMarkNoticesRead} from '../../api/inbox';

/** Returns the function that marks a notice as read and opens its track. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const markRead = useMarkNoticesRead();
  return function openNotice({
    id,
    trackId,
  }: {
    id: string;
    trackId: string;
  }): void {
    markRead.mutate({noticeIds: [id]});
    navigation.navigate('TrackDetail', {trackId});
  };
}
