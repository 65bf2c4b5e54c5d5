import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip, ChipGroup} from '../../../components/Chip';
import {spacing} from '../../../theme';
import {CopyDayPanel} from './CopyDayPanel';
import {IntervalRow} from './IntervalRow';
import {
  appendInterval,
  type Interval,
  MAX_INTERVALS_PER_DAY,
} from './weekHours';

interface Props {
  dayIndex: number;
  intervals: Interval[];
  onChange: (intervals: Interval[]) => void;
  onCopy: (dayIndexes: number[]) => void;
}

export function DayEditor({dayIndex, intervals, onChange, onCopy}: Props) {
  const {t} = useTranslation();
  const [isCopying, setIsCopying] = useState(false);
  const isOpen = intervals.length > 0;
  return (
    <View style={styles.editor}>
      {intervals.map((interval, index) => (
        <IntervalRow
          key={index}
          interval={interval}
          onChange={changed =>
            onChange(intervals.map((item, i) => (i === index ? changed : item)))
          }
          onRemove={() => onChange(intervals.filter((_, i) => i !== index))}
        />
      ))}
      {isCopying ? (
        <CopyDayPanel
          sourceIndex={dayIndex}
          onCopy={onCopy}
          onCancel={() => setIsCopying(false)}
        />
      ) : (
        <ChipGroup>
          {intervals.length < MAX_INTERVALS_PER_DAY && (
            <Chip
              role="button"
              icon="plus"
              label={t(`trackAdmin.hours.${isOpen ? 'addSession' : 'add'}`)}
              onPress={() => onChange(appendInterval(intervals))}
            />
          )}
          {isOpen && (
            <Chip
              role="button"
              icon="cancel"
              label={t('trackAdmin.hours.closeDay')}
              onPress={() => onChange([])}
            />
          )}
          <Chip
            role="button"
            icon="content-copy"
            label={t('trackAdmin.hours.copyToOthers')}
            onPress={() => setIsCopying(true)}
          />
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: spacing.sm, padding: spacing.lg, paddingTop: 0},
});
