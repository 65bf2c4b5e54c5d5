import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function FieldError({message}: {message?: string}) {
  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="chip" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  message: {flex: 1},
});
