import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import type {useTrackDetail} from '../../api/trackDetail';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryFallback} from '../../components/QueryFallback';
import {TrackContact} from '../../components/trackProfile/TrackContact';
import {TrackDescription} from '../../components/trackProfile/TrackDescription';
import {TrackInfo} from '../../components/trackProfile/TrackInfo';
import {TrackVideo} from '../../components/trackProfile/TrackVideo';
import {useTabBarOffset} from '../../components/useBottomPadding';
import {spacing} from '../../theme';
import {DirectionsButton} from './DirectionsButton';
import {EditButton} from './EditButton';
import {ListingSection} from './ListingSection';
import {RatingsSection} from './RatingsSection';
import {RecentNotices} from './RecentNotices';
import {DescriptionSkeleton} from './SheetSkeleton';
import {TrackHeadline} from './TrackHeadline';
import type {SheetTrack} from './useTrack';
import {WeatherAndFollow} from './WeatherAndFollow';

interface Props {
  track: SheetTrack;
  detailQuery: ReturnType<typeof useTrackDetail>;
}

/** Everything below the photo. */
export function TrackSections({track, detailQuery}: Props) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const paddingBottom = useTabBarOffset() + spacing.sm;
  const detail = detailQuery.data;
  const isPublished = track.status === 'published';

  return (
    <View style={[styles.sections, {paddingBottom}]}>
      <TrackHeadline track={track} />
      <DirectionsButton destination={track} />
      <OfflineBanner
        detail={detail ? undefined : t('trackDetail.restLoadsWhenOnline')}
      />
      {detail && <TrackDescription description={detail.description} />}
      {!detail && !isOffline && (
        <QueryFallback
          query={detailQuery}
          skeleton={<DescriptionSkeleton />}
          isInline
        />
      )}
      <TrackInfo track={track} />
      <TrackContact track={track} />
      <TrackVideo videoKey={track.videoKey ?? null} />
      {isPublished && (
        <>
          <RatingsSection track={track} />
          <WeatherAndFollow trackId={track.id} />
          <RecentNotices trackId={track.id} />
        </>
      )}
      <EditButton trackId={track.id} />
      {isPublished && <ListingSection track={track} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.lg, padding: spacing.lg},
});
