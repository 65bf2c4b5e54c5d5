import {compact} from 'lodash-es';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {getRetraction} from '../../domain/notices';
import {radii, spacing, tones, useTheme} from '../../theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Pill} from '../Pill';
import {CATEGORY_STYLES} from './categories';
import {NoticeHeader} from './NoticeHeader';
import {formatClosureDays} from './noticeTexts';

interface Props {
  notice: Omit<Schemas['Notice'], 'id' | 'sequence' | 'trackId'>;
  /** Omit it where the screen already names the track. */
  showsTrackName?: boolean;
  distanceLabel?: string | null;
  isUnread?: boolean;
  /** For use on a sheet. */
  isTinted?: boolean;
  /** Shown below the notice, across the card's full width. */
  children?: ReactNode;
}

export function NoticeCard({
  notice,
  showsTrackName = false,
  distanceLabel,
  isUnread = false,
  isTinted = false,
  children,
}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const retraction = getRetraction(notice);
  const {icon, tone} = CATEGORY_STYLES[notice.category];
  const {foreground, background} = tones[retraction ? 'neutral' : tone];
  const closureDays = formatClosureDays(notice);
  const labels = compact([
    showsTrackName && notice.trackName,
    t(`notices.categories.${notice.category}`),
    distanceLabel,
  ]);

  return (
    <Card isTinted={isTinted} style={styles.card}>
      <View style={styles.row}>
        <View
          style={[
            styles.disc,
            {backgroundColor: colors[isTinted ? 'surface' : background]},
          ]}>
          <Icon name={icon} color={foreground} />
        </View>
        <View style={styles.texts}>
          <NoticeHeader
            labels={labels}
            sentAt={notice.sentAt}
            isUnread={isUnread}
          />
          <AppText
            variant="bodyStrong"
            color={retraction ? 'textMuted' : 'text'}
            style={retraction === 'withdrawn' && styles.withdrawn}>
            {notice.title}
          </AppText>
          {retraction !== 'withdrawn' && (
            <AppText variant="secondary" color="textMuted">
              {notice.body}
            </AppText>
          )}
          {retraction && (
            <Pill
              label={t(`notices.retractions.${retraction}.label`)}
              icon={retraction === 'ended' ? 'check' : 'undo'}
              tone={retraction === 'ended' ? 'success' : 'warning'}
              style={styles.pill}
            />
          )}
          {!retraction && closureDays !== null && (
            <Pill
              label={closureDays}
              icon="calendar"
              tone="error"
              style={styles.pill}
            />
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md},
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: {flex: 1, gap: 2},
  withdrawn: {textDecorationLine: 'line-through'},
  pill: {alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs},
});
