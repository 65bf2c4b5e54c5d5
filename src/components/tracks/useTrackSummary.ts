import {useProfile} from '../../api/profile';
import {findTrack, type TrackSummary} from '../../domain/catalog';
import {useCatalogStore} from '../../stores/catalog';

/** A published track, or one of the user's pending tracks. Works offline. */
export function useTrackSummary(trackId: string): TrackSummary | undefined {
  const {pendingTracks} = useProfile();
  const track = useCatalogStore(({catalog}) => findTrack(catalog, trackId));
  return track ?? pendingTracks.find(({id}) => id === trackId);
}
