import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createStyles} from '../theme';
import {AppText} from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${count}`;
}

export function CountBadge({count, style}: Props) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="pill" color="onAccent" maxFontSizeMultiplier={1.2}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
