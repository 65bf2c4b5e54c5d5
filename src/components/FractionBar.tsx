import {View} from 'react-native';

import {type ColorName, createStyles, useTheme} from '../theme';

interface Props {
  /** The filled part, from 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** A decorative bar. The view around it carries the accessible value. */
export function FractionBar({fraction, color = 'primary'}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.bar}>
      <View
        style={[
          styles.fill,
          {width: `${100 * fraction}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  bar: {
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  fill: {height: 6, borderRadius: radii.round},
}));
