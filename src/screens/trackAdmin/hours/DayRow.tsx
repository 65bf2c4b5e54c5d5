import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {formatWeekday} from '../../../i18n/weekdays';
import {sizes, spacing} from '../../../theme';
import type {Interval} from './weekHours';

interface Props {
  dayIndex: number;
  intervals: Interval[];
  isExpanded: boolean;
  onPress: () => void;
}

export function DayRow({dayIndex, intervals, isExpanded, onPress}: Props) {
  const {t} = useTranslation();
  const dayName = formatWeekday(dayIndex + 1, 'long');
  const isOpen = intervals.length > 0;
  const lines = isOpen
    ? intervals.map(({opens, closes}) => `${opens}–${closes}`)
    : [t('trackAdmin.hours.closed')];
  return (
    <Touchable
      aria-label={[dayName, ...lines].join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.texts}>
        <AppText variant={isExpanded ? 'bodyStrong' : 'body'}>
          {dayName}
        </AppText>
        {!(isExpanded && isOpen) && (
          <AppText
            variant="secondary"
            color={isOpen ? 'text' : 'textMuted'}
            align="right"
            style={styles.times}>
            {lines.join('\n')}
          </AppText>
        )}
      </View>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        color="textMuted"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  times: {flexGrow: 1},
});
