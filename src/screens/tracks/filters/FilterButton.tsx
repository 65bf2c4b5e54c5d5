import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {CountBadge} from '../../../components/CountBadge';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {createStyles} from '../../../theme';
import {useActiveFilters} from './useActiveFilters';

export function FilterButton() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useActiveFilters().length;

  function openFilters(): void {
    Keyboard.dismiss();
    navigation.navigate('Filters');
  }

  return (
    <Touchable
      aria-label={
        count > 0
          ? t('tracks.filters.buttonWithCount', {count})
          : t('tracks.filters.title')
      }
      onPress={openFilters}
      style={styles.button}>
      <Icon name="tune-variant" color="onPrimary" />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  button: {
    width: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  badge: {position: 'absolute', top: -spacing.xs, right: -spacing.xs},
}));
