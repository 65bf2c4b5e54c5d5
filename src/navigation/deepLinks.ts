import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {validate as isUuid} from 'uuid';
import {create} from 'zustand';

const TRACK_LINK = /^berm:\/\/tracks\/([^/?#]+)/i;

/** The linked track waits here until the rider has signed in. */
const useLinkedTrackId = create<string | null>(() => null);

export function receiveDeepLink(url: string): void {
  const trackId = TRACK_LINK.exec(url)?.[1].toLowerCase();
  if (trackId && isUuid(trackId)) {
    useLinkedTrackId.setState(trackId, true);
  }
}

export function useOpenLinkedTrack(): void {
  const navigation = useNavigation();
  const trackId = useLinkedTrackId();

  useEffect(() => {
    if (trackId) {
      useLinkedTrackId.setState(null, true);
      navigation.navigate('TrackDetail', {trackId});
    }
  }, [navigation, trackId]);
}
