import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {Schemas} from '../../api/types';
import {Card} from '../../components/Card';
import {formatTypeAndLocality} from '../../components/trackProfile/formatTypeAndLocality';
import {TrackHeading} from '../../components/trackAdmin/TrackHeading';

interface Props {
  track: Schemas['ModerationTrack'];
  showsStatus?: boolean;
  children?: ReactNode;
}

/** A list item about a track. Its heading opens the track's moderation screen. */
export function TrackItemCard({track, showsStatus, children}: Props) {
  const navigation = useNavigation();
  return (
    <Card role="article" aria-label={track.name}>
      <TrackHeading
        track={track}
        subtitle={formatTypeAndLocality(track)}
        showsStatus={showsStatus}
        onPress={() =>
          navigation.navigate('ModerateTrack', {trackId: track.id})
        }
      />
      {children}
    </Card>
  );
}
