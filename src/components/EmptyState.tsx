import {View} from 'react-native';

import {createStyles, sizes} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

export function EmptyState({icon, title, message, action}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name={icon} size={sizes.iconLarge} />
        </View>
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  halo: {
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: `${colors.surface}66`,
  },
  disc: {
    padding: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  action: {marginTop: spacing.md, minWidth: 128},
}));
