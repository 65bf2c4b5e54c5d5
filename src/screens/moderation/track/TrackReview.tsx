import {useTranslation} from 'react-i18next';

import {useTrackDetail} from '../../../api/trackDetail';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {QueryFallback} from '../../../components/QueryFallback';
import {SkeletonCards} from '../../../components/Skeleton';
import {TrackContact} from '../../../components/trackProfile/TrackContact';
import {TrackDescription} from '../../../components/trackProfile/TrackDescription';
import {TrackInfo} from '../../../components/trackProfile/TrackInfo';
import {TrackVideo} from '../../../components/trackProfile/TrackVideo';
import {useOpenLink} from '../../../components/useOpenLink';
import {formatCoordinates} from '../../../domain/coordinateText';
import {getDirectionsUrls} from '../../../domain/directions';
import {NearbyTracks} from '../../../components/trackAdmin/NearbyTracks';
import {PinMapPreview} from '../../../components/trackAdmin/PinMap';

/** Everything that riders will see of a track, with its possible duplicates. */
export function TrackReview({track}: {track: Schemas['ModerationTrack']}) {
  const {t} = useTranslation();
  const query = useTrackDetail(track.id);
  const openLink = useOpenLink();
  const detail = query.data;
  return (
    <>
      <NearbyTracks
        position={track}
        trackId={track.id}
        hint={t('moderation.track.duplicateHint')}
      />
      <Card isFlush>
        <PinMapPreview type={track.type} position={track} />
        <ListRow
          icon="map-marker"
          title={t('moderation.track.openMap')}
          subtitle={formatCoordinates(track)}
          trailing={<Icon name="open-in-new" color="textMuted" />}
          onPress={() => openLink(getDirectionsUrls(track, 'geo').browserUrl)}
        />
      </Card>
      {detail ? (
        <Card>
          <TrackDescription description={detail.description} />
          <TrackInfo track={detail} />
          <TrackContact track={detail} />
          <TrackVideo videoKey={detail.videoKey} />
        </Card>
      ) : (
        <QueryFallback
          isInline
          query={query}
          skeleton={<SkeletonCards count={2} />}
        />
      )}
    </>
  );
}
