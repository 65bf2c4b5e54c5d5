import type {Schemas} from '../api/types';

export type Retraction = 'withdrawn' | 'ended';

/** Returns how the track took the notice back, or null while it stands. */
export function getRetraction(
  notice: Pick<Schemas['Notice'], 'withdrawnAt' | 'closureEndedAt'>,
): Retraction | null {
  if (notice.withdrawnAt) {
    return 'withdrawn';
  }
  return notice.closureEndedAt ? 'ended' : null;
}
