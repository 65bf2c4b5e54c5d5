import {View} from 'react-native';

import {createStyles} from '../theme';
import {AppText} from './AppText';

interface Props {
  name: string;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

export function Avatar({name, isLarge = false}: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <AppText
        variant={isLarge ? 'heading' : 'label'}
        color="onPrimary"
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  large: {width: 68, height: 68},
}));
