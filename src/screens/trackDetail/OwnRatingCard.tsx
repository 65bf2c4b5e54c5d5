import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {AppText} from '../../components/AppText';
import {RatingCard} from '../../components/ratings/RatingCard';

export function OwnRatingCard({rating}: {rating: Schemas['Rating']}) {
  const {t} = useTranslation();
  return (
    <>
      <RatingCard
        rating={rating}
        title={t('trackDetail.ratings.own')}
        isTinted
      />
      {rating.hidden && (
        <AppText variant="caption" color="textMuted">
          {t('trackDetail.ratings.hiddenExplanation')}
        </AppText>
      )}
    </>
  );
}
