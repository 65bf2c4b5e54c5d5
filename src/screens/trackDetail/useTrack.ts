import {useProfile} from '../../api/profile';
import {useTrackDetail} from '../../api/trackDetail';
import type {Schemas} from '../../api/types';
import type {PartialTrackDetail} from '../../components/trackProfile/TrackInfo';
import {useTrackSummary} from '../../components/tracks/useTrackSummary';

export type SheetTrack = PartialTrackDetail & {status: Schemas['TrackStatus']};

interface TrackState {
  /** Undefined while nothing is known, and null when the track is not listed. */
  track: SheetTrack | null | undefined;
  detailQuery: ReturnType<typeof useTrackDetail>;
}

/** Joins the catalog's summary, which is there at once, with the fetched detail. */
export function useTrack(trackId: string): TrackState {
  const {pendingTracks} = useProfile();
  const summary = useTrackSummary(trackId);
  const detailQuery = useTrackDetail(trackId);
  const detail = detailQuery.data;

  if (detail) {
    // The summary wins: ratings and notices update it without a refetch.
    return {track: {...detail, ...summary}, detailQuery};
  }
  if (!summary || (detail === null && !detailQuery.isFetching)) {
    return {track: detail, detailQuery};
  }
  const isPending = pendingTracks.some(({id}) => id === trackId);
  return {
    track: {...summary, status: isPending ? 'pending' : 'published'},
    detailQuery,
  };
}
