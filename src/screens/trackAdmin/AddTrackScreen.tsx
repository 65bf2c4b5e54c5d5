import {TrackForm} from './form/TrackForm';

export function AddTrackScreen() {
  return <TrackForm initialTrack={null} />;
}
