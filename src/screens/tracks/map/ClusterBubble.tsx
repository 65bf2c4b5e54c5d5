import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {createStyles} from '../../../theme';

interface Props {
  count: number;
  isSelected: boolean;
}

export function ClusterBubble({count, isSelected}: Props) {
  const styles = useStyles();
  const size = Math.min(32 + 4 * String(count).length, 44);
  return (
    <View style={styles.halo}>
      <View
        style={[
          styles.disc,
          isSelected && styles.selected,
          {width: size, height: size},
        ]}>
        <AppText
          variant="label"
          color={isSelected ? 'onAccent' : 'onPrimary'}
          allowFontScaling={false}>
          {count < 10_000 ? count : `${Math.floor(count / 1000)}k`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  halo: {
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: `${colors.primary}47`,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  selected: {backgroundColor: colors.accent},
}));
