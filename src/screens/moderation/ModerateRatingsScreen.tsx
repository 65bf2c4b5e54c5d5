import {useTranslation} from 'react-i18next';

import {useModeratedRatings} from '../../api/moderation';
import {RatingCard} from '../../components/ratings/RatingCard';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {StackScreenProps} from '../../navigation/routes';
import {QueryList} from '../../components/QueryList';
import {RatingVisibilityButton} from './decisionButtons';

export function ModerateRatingsScreen({
  route,
}: StackScreenProps<'ModerateRatings'>) {
  const {t} = useTranslation();
  const query = useModeratedRatings(route.params.trackId);
  return (
    <Screen>
      <ScreenHeader title={t('moderation.ratings.title')} leading="back" />
      <QueryList
        query={query}
        getKey={rating => rating.id}
        renderItem={rating => (
          <RatingCard
            rating={rating}
            actions={<RatingVisibilityButton rating={rating} variant="text" />}
          />
        )}
        offlineDetail={t('moderation.offline')}
        empty={{
          icon: 'star-outline',
          title: t('moderation.ratings.emptyTitle'),
          message: t('moderation.ratings.emptyMessage'),
        }}
      />
    </Screen>
  );
}
