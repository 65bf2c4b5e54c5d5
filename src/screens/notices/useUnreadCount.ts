import {useInbox} from '../../api/inbox';

export function useUnreadCount(): number {
  return useInbox(null).data?.pages[0].unreadCount ?? 0;
}
