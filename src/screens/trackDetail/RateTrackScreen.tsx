import {useTranslation} from 'react-i18next';

import {useRatings} from '../../api/ratings';
import {QueryFallback} from '../../components/QueryFallback';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SkeletonCards} from '../../components/Skeleton';
import type {StackScreenProps} from '../../navigation/routes';
import {RatingForm} from './RatingForm';

/** Waits for the user's rating, so that an empty form never overwrites it. */
export function RateTrackScreen({route}: StackScreenProps<'RateTrack'>) {
  const {t} = useTranslation();
  const {trackId} = route.params;
  const ratingsQuery = useRatings(trackId);
  const firstPage = ratingsQuery.data?.pages[0];
  const header = (
    <ScreenHeader title={t('trackDetail.rate.title')} leading="close" />
  );

  return firstPage ? (
    <RatingForm
      header={header}
      trackId={trackId}
      rating={firstPage.ownRating}
    />
  ) : (
    <ScrollScreen header={header}>
      <QueryFallback
        query={ratingsQuery}
        skeleton={<SkeletonCards count={2} />}
      />
    </ScrollScreen>
  );
}
