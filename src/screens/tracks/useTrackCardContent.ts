import {compact} from 'lodash-es';
import {useTranslation} from 'react-i18next';

import {useProfile} from '../../api/profile';
import {formatTypeAndLocality} from '../../components/trackProfile/formatTypeAndLocality';
import {getRatingLabel} from '../../components/tracks/RatingSummary';
import {useDistanceLabel} from '../../components/tracks/useDistanceLabel';
import {useOpeningStatus} from '../../components/tracks/useOpeningStatus';
import type {TrackSummary} from '../../domain/catalog';
import {useCatalogStore} from '../../stores/catalog';

/** The texts of a card, and the one label that a screen reader speaks for it. */
export function useTrackCardContent(track: TrackSummary, isNearest: boolean) {
  const {t} = useTranslation();
  const {followedTrackIds} = useProfile();
  const distance = useDistanceLabel(track);
  const statusLabels = useOpeningStatus(track).labels;
  const isPending = useCatalogStore(
    ({catalog}) => !catalog.indexById.has(track.id),
  );
  const isFollowed = followedTrackIds.includes(track.id);
  const subtitle = formatTypeAndLocality(track);
  const accessibilityLabel = compact([
    track.name,
    isNearest && t('tracks.nearest'),
    isPending && t('common.trackStatuses.pending'),
    distance && t('tracks.distanceInStraightLine', {distance}),
    subtitle,
    ...statusLabels.map(({label}) => label),
    !isPending && getRatingLabel(track),
    isFollowed && t('tracks.filters.isFollowed'),
  ]).join(', ');
  return {
    distance,
    subtitle,
    statusLabels,
    isPending,
    isFollowed,
    accessibilityLabel,
  };
}
