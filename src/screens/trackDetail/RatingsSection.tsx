import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {useProfile} from '../../api/profile';
import {useRatings} from '../../api/ratings';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {QueryFallback} from '../../components/QueryFallback';
import {RatingOverview} from '../../components/ratings/RatingOverview';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {SkeletonCards} from '../../components/Skeleton';
import {OfflineHint} from './OfflineHint';
import {OwnRatingCard} from './OwnRatingCard';
import {RatingList} from './RatingList';

export function RatingsSection({track}: {track: Schemas['TrackSummary']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const mayRate = !useProfile().administeredTrackIds.includes(track.id);
  const ratingsQuery = useRatings(track.id);
  const firstPage = ratingsQuery.data?.pages[0];
  const ownRating = firstPage?.ownRating;
  const hasRatings = track.ratingCount > 0;

  return (
    <Section
      title={t('trackDetail.ratings.title')}
      isProminent
      action={
        mayRate && (
          <Button
            variant="text"
            isCompact
            label={t(`trackDetail.ratings.${ownRating ? 'edit' : 'add'}`)}
            disabled={isOffline}
            onPress={() =>
              navigation.navigate('RateTrack', {trackId: track.id})
            }
          />
        )
      }>
      {mayRate && <OfflineHint message={t('trackDetail.ratings.offline')} />}
      {hasRatings && (
        <RatingOverview track={track} distribution={firstPage?.distribution} />
      )}
      {!hasRatings && !ownRating && (
        <RowGroup isTinted>
          <ListRow
            icon="star-outline"
            title={t('trackDetail.ratings.emptyTitle')}
            subtitle={t(
              `trackDetail.ratings.${mayRate ? 'emptyMessage' : 'emptyMessageForAdmin'}`,
            )}
          />
        </RowGroup>
      )}
      {ownRating && <OwnRatingCard rating={ownRating} />}
      {hasRatings && !firstPage && !isOffline && (
        <QueryFallback
          query={ratingsQuery}
          skeleton={<SkeletonCards count={1} isTinted />}
          isInline
        />
      )}
      <RatingList ratingsQuery={ratingsQuery} />
    </Section>
  );
}
