import {StyleSheet, View} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {sizes, spacing} from '../../theme';

/** Says why the control beside it is disabled. Renders nothing while online. */
export function OfflineHint({message}: {message: string}) {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <Icon name="cloud-off-outline" size={sizes.iconSmall} color="warning" />
      <AppText variant="caption" color="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: {flex: 1},
});
