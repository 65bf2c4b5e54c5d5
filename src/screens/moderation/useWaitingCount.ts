import {useModerationCounts} from '../../api/moderation';

/** The number on the Moderation tab's badge. */
export function useWaitingCount(): number {
  return useModerationCounts().data?.totalCount ?? 0;
}
