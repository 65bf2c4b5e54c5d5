import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {spacing} from '../../../theme';
import {TimeButton} from './TimeButton';
import {endsOnNextDay, type Interval} from './weekHours';

interface Props {
  interval: Interval;
  onChange: (interval: Interval) => void;
  onRemove: () => void;
}

export function IntervalRow({interval, onChange, onRemove}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TimeButton
          label={t('trackAdmin.hours.opens')}
          time={interval.opens}
          onChange={opens => onChange({...interval, opens})}
        />
        <AppText aria-hidden color="textMuted">
          –
        </AppText>
        <TimeButton
          label={t('trackAdmin.hours.closes')}
          time={interval.closes}
          onChange={closes => onChange({...interval, closes})}
        />
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={t('trackAdmin.hours.remove', {...interval})}
          onPress={onRemove}
        />
      </View>
      {endsOnNextDay(interval) && (
        <AppText variant="caption" color="textMuted">
          {t(
            interval.opens === interval.closes
              ? 'trackAdmin.hours.allDay'
              : 'trackAdmin.hours.nextDay',
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
