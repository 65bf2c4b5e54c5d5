import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import type {DateTimePickerProps} from '../contexts/deviceTypes';
import {createStyles, spacing, useTheme} from '../theme';

/** iOS supplies the picker without a dialog or buttons. */
export function IosDateTimePicker({
  mode,
  title,
  value: initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [value, setValue] = useState(initialValue);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.sheet, {paddingBottom}]}>
          <View style={styles.header}>
            <Button
              variant="text"
              label={t('common.cancel')}
              onPress={onCancel}
            />
            <AppText
              role="heading"
              variant="section"
              align="center"
              style={styles.title}>
              {title}
            </AppText>
            <Button
              variant="text"
              label={t('common.save')}
              onPress={() => onConfirm(value)}
            />
          </View>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={value}
            minimumDate={minimumDate}
            accentColor={colors.primary}
            onValueChange={(_, nextValue) => setValue(nextValue)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: `${colors.backdrop}99`,
  },
  sheet: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  title: {flex: 1},
}));
