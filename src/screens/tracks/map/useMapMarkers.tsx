import {useTranslation} from 'react-i18next';

import {PositionDot} from '../../../components/tracks/PositionDot';
import {TrackPin} from '../../../components/tracks/TrackPin';
import type {MapMarker} from '../../../contexts/deviceTypes';
import type {Cluster} from '../../../domain/clustering';
import {useLocationStore} from '../../../stores/location';
import {useTheme} from '../../../theme';
import {ClusterBubble} from './ClusterBubble';

const Z_INDEXES = {position: 0, track: 1, selected: 2};

/** A marker for each cluster, and the dot that distances are measured from. */
export function useMapMarkers(
  clusters: Cluster[],
  selectedIds: ReadonlySet<string>,
  onPress: (cluster: Cluster) => void,
): MapMarker[] {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const location = useLocationStore(state => state.location);

  const markers = clusters.map((cluster): MapMarker => {
    const {position, tracks} = cluster;
    const [{id, name, type}] = tracks;
    const count = tracks.length;
    const isSelected = tracks.every(track => selectedIds.has(track.id));
    return {
      key: [id, type, count, isSelected, isDark].join(),
      position,
      zIndex: isSelected ? Z_INDEXES.selected : Z_INDEXES.track,
      onPress: () => onPress(cluster),
      ...(count === 1
        ? {
            anchor: 'bottom',
            accessibilityLabel: `${name}, ${t(`common.trackTypes.${type}`)}`,
            content: <TrackPin type={type} isSelected={isSelected} />,
          }
        : {
            anchor: 'center',
            accessibilityLabel: t('tracks.map.cluster', {count}),
            content: <ClusterBubble count={count} isSelected={isSelected} />,
          }),
    };
  });

  if (location) {
    markers.push({
      key: 'position',
      position: location,
      anchor: 'center',
      zIndex: Z_INDEXES.position,
      accessibilityLabel: location.label ?? t('tracks.map.ownPosition'),
      content: <PositionDot />,
    });
  }
  return markers;
}
