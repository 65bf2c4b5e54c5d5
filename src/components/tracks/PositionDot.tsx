import {View} from 'react-native';

import {createStyles} from '../../theme';

/** Marks the point that distances are measured from. */
export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  halo: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: `${colors.locationDot}33`,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.locationDot,
  },
}));
