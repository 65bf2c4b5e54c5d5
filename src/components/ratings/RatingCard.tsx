import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {formatAge} from '../../i18n/formatAge';
import {useNowMs} from '../../stores/clock';
import {spacing} from '../../theme';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Card} from '../Card';
import {Pill} from '../Pill';
import {Stars} from '../Stars';

interface Props {
  rating: Schemas['Rating'];
  /** Replaces the author's name. */
  title?: string;
  isTinted?: boolean;
  /** Shown at the end of the author's line. */
  trailing?: ReactNode;
  /** Buttons, in a wrapping row below the comment. */
  actions?: ReactNode;
}

export function RatingCard({
  rating,
  title = rating.authorName,
  isTinted,
  trailing,
  actions,
}: Props) {
  const {t} = useTranslation();
  const nowMs = useNowMs();
  return (
    <Card
      isTinted={isTinted}
      role="article"
      aria-label={title}
      style={styles.card}>
      <View style={styles.header}>
        <Avatar name={rating.authorName} />
        <View style={styles.author}>
          <AppText variant="secondaryStrong">{title}</AppText>
          <View style={styles.summary}>
            <Stars value={rating.stars} />
            <AppText variant="caption" color="textMuted">
              {formatAge(Date.parse(rating.updatedAt), nowMs)}
            </AppText>
            {rating.hidden && (
              <Pill
                tone="warning"
                icon="eye-off"
                label={t('trackDetail.ratings.hidden')}
              />
            )}
          </View>
        </View>
        {trailing}
      </View>
      {rating.comment !== null && (
        <AppText variant="secondary" color="textMuted">
          {rating.comment}
        </AppText>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  author: {flex: 1},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
});
