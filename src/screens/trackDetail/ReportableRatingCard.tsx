import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {useHideAuthor} from '../../api/ratings';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {RatingCard} from '../../components/ratings/RatingCard';
import {
  requestConfirmation,
  showErrorToast,
  showToast,
} from '../../stores/feedback';
import {spacing} from '../../theme';
import {OfflineHint} from './OfflineHint';

interface Props {
  rating: Schemas['Rating'];
}

function RatingActions({rating}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hideAuthor = useHideAuthor();
  const name = rating.authorName;

  async function confirmHideAuthor(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('trackDetail.ratings.hideTitle', {name}),
      message: t('trackDetail.ratings.hideMessage'),
      confirmLabel: t('trackDetail.ratings.hideConfirm'),
    });
    if (isConfirmed) {
      await hideAuthor.mutateAsync(rating.authorId);
      showToast(t('trackDetail.ratings.authorHidden', {name}));
    }
  }

  return (
    <>
      <Button
        variant="text"
        isCompact
        icon="flag-outline"
        label={t('trackDetail.ratings.report')}
        disabled={isOffline}
        onPress={() => navigation.navigate('ReportRating', {rating})}
      />
      <Button
        variant="text"
        isCompact
        icon="eye-off-outline"
        label={t('trackDetail.ratings.hideAuthor')}
        disabled={isOffline}
        isLoading={hideAuthor.isPending}
        onPress={() => confirmHideAuthor().catch(showErrorToast)}
      />
      <OfflineHint message={t('trackDetail.ratings.optionsOffline')} />
    </>
  );
}

/** Another rider's rating, with its actions behind an options button. */
export function ReportableRatingCard({rating}: Props) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RatingCard
      rating={rating}
      isTinted
      trailing={
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'dots-horizontal'}
          label={t('trackDetail.ratings.options', {name: rating.authorName})}
          color="textMuted"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.options}
        />
      }
      actions={isExpanded && <RatingActions rating={rating} />}
    />
  );
}

const styles = StyleSheet.create({
  options: {margin: -spacing.sm},
});
