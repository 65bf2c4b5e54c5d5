import {range} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes} from '../theme';
import {Icon, type IconName} from './Icon';

export const STAR_VALUES = range(1, 6);

interface Props {
  value: number;
  size?: number;
}

function getStarIcon(fillFraction: number): IconName {
  if (fillFraction >= 0.75) {
    return 'star';
  }
  return fillFraction >= 0.25 ? 'star-half-full' : 'star-outline';
}

export function Stars({value, size = sizes.iconSmall}: Props) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.starsOutOfFive', {value})}
      style={styles.row}>
      {STAR_VALUES.map(star => (
        <Icon
          key={star}
          name={getStarIcon(value - star + 1)}
          size={size}
          color="star"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
