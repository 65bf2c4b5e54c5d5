import {View, type ViewProps} from 'react-native';

import {createStyles} from '../theme';

export interface CardProps extends ViewProps {
  /** A flat tinted card, for use on a sheet or inside another card. */
  isTinted?: boolean;
  /** Removes the padding, for pictures and rows that reach the edges. */
  isFlush?: boolean;
}

export function Card({isTinted, isFlush, style, ...props}: CardProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        isTinted ? styles.tinted : styles.raised,
        isFlush ? styles.flush : styles.padded,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({colors, radii, shadows, spacing}) => ({
  raised: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  tinted: {borderRadius: radii.card, backgroundColor: colors.surfaceTint},
  flush: {overflow: 'hidden'},
  padded: {padding: spacing.lg, gap: spacing.md},
}));
