import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {useProfile} from '../../api/profile';
import type {useRatings} from '../../api/ratings';
import {Button} from '../../components/Button';
import {showErrorToast} from '../../stores/feedback';
import {ReportableRatingCard} from './ReportableRatingCard';

/** Few enough to keep the sections below the ratings within reach. */
const INITIAL_RATING_COUNT = 3;
const RATING_COUNT_INCREMENT = 10;

interface Props {
  ratingsQuery: ReturnType<typeof useRatings>;
}

/** The other riders' ratings, newest first. */
export function RatingList({ratingsQuery}: Props) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const profile = useProfile();
  const [visibleCount, setVisibleCount] = useState(INITIAL_RATING_COUNT);
  const ratings = (ratingsQuery.data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(rating => rating.authorId !== profile.id);
  const canFetchMore = ratingsQuery.hasNextPage && !isOffline;

  function showMoreRatings(): void {
    const nextCount =
      Math.min(visibleCount, ratings.length) + RATING_COUNT_INCREMENT;
    setVisibleCount(nextCount);
    if (nextCount > ratings.length && canFetchMore) {
      ratingsQuery.fetchNextPage({throwOnError: true}).catch(showErrorToast);
    }
  }

  return (
    <>
      {ratings.slice(0, visibleCount).map(rating => (
        <ReportableRatingCard key={rating.id} rating={rating} />
      ))}
      {(visibleCount < ratings.length || canFetchMore) && (
        <Button
          variant="text"
          isCompact
          label={t('trackDetail.ratings.showMore')}
          isLoading={ratingsQuery.isFetchingNextPage}
          onPress={showMoreRatings}
        />
      )}
    </>
  );
}
