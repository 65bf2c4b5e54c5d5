import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner} from '../Banner';
import {ListRow} from '../ListRow';
import {RowGroup} from '../RowGroup';
import {TRACK_TYPE_ICONS} from '../tracks/trackIcons';
import {useDistanceFormatter} from '../tracks/useDistanceLabel';
import {useProfile} from '../../api/profile';
import type {Coordinates} from '../../domain/coordinates';
import {getDistanceKm} from '../../domain/distance';
import {useNearbyTracks} from './useNearbyTracks';

interface Props {
  position: Coordinates;
  hint: string;
  /** The track at `position`, which is not its own neighbour. */
  trackId?: string;
}

/** Warns of possible duplicates. Renders nothing when there is none. */
export function NearbyTracks({position, hint, trackId}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useProfile();
  const formatDistance = useDistanceFormatter();
  const tracks = useNearbyTracks(position).filter(({id}) => id !== trackId);

  if (tracks.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <Banner
        icon="map-marker-radius"
        message={t('trackAdmin.nearby.title', {
          radius: t(`trackAdmin.nearby.radius.${units}`),
        })}
        detail={hint}
        style={styles.banner}
      />
      {tracks.map(track => (
        <ListRow
          key={track.id}
          icon={TRACK_TYPE_ICONS[track.type]}
          title={track.name}
          value={formatDistance(getDistanceKm(position, track))}
          onPress={() =>
            navigation.navigate('TrackDetail', {trackId: track.id})
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: 0},
});
