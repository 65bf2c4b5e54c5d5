import {range} from 'lodash-es';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {DAYS_PER_WEEK} from '../../domain/localTime';
import {formatWeekday} from '../../i18n/weekdays';
import {sizes, spacing} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Touchable} from '../Touchable';
import {useOpeningStatus} from '../tracks/useOpeningStatus';
import {formatDayHours} from './formatHours';

const WEEKDAYS = range(1, DAYS_PER_WEEK + 1);

interface Props {
  track: Pick<Schemas['TrackSummary'], 'hours' | 'closures' | 'timeZone'>;
  note?: string | null;
}

/** Today's hours at the track, which expand into the usual week. */
export function WeeklyHours({track, note}: Props) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {weekday: today, labels} = useOpeningStatus(track);
  // A closure in force has the error tone, and overrides today's usual hours.
  const hasClosure = labels.some(({tone}) => tone === 'error');
  const title =
    today === undefined || hasClosure
      ? t('trackDetail.hours.title')
      : t('trackDetail.hours.today', {
          hours: formatDayHours(track.hours, today).join(', '),
        });

  return (
    <>
      <Touchable
        accessibilityHint={t('trackDetail.hours.title')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon="clock-outline"
          title={title}
          subtitle={note || undefined}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="text"
            />
          }
        />
      </Touchable>
      {isExpanded && (
        <View
          role="list"
          aria-label={t('trackDetail.hours.title')}
          style={styles.week}>
          {WEEKDAYS.map(weekday => {
            const isToday = weekday === today;
            const variant = isToday ? 'secondaryStrong' : 'secondary';
            const color = isToday ? 'text' : 'textMuted';
            return (
              <View key={weekday} accessible role="listitem" style={styles.day}>
                <AppText variant={variant} color={color}>
                  {formatWeekday(weekday, 'long')}
                </AppText>
                <AppText
                  variant={variant}
                  color={color}
                  align="right"
                  style={styles.intervals}>
                  {formatDayHours(track.hours, weekday).join('\n')}
                </AppText>
              </View>
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: 0,
    paddingLeft: spacing.lg + sizes.icon + spacing.md,
  },
  day: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  intervals: {flexGrow: 1},
});
