import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {splitPlaceLabel} from '../../../domain/places';
import {formatAge} from '../../../i18n/formatAge';
import {useNowMs} from '../../../stores/clock';
import {useLocationStore} from '../../../stores/location';
import {spacing} from '../../../theme';

/** Says what the distances are measured from, and offers to change it. */
export function LocationBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const {location, gpsStatus} = useLocationStore();
  const hasOutdatedFix = location?.source === 'gps' && gpsStatus === 'timedOut';

  return (
    <View style={styles.row}>
      <Icon name={location ? 'map-marker' : 'map-marker-off'} size={18} />
      <View aria-live="polite" style={styles.texts}>
        {location ? (
          <AppText variant="caption">
            {t('location.banner.from')}{' '}
            <AppText variant="label">
              {location.label === null
                ? t('location.banner.ownLocation')
                : splitPlaceLabel(location.label).name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {` ${t('location.banner.straightLine')}`}
            </AppText>
          </AppText>
        ) : (
          <AppText variant="caption">
            {t(`location.banner.withoutLocation.${gpsStatus}`)}
          </AppText>
        )}
        {hasOutdatedFix && (
          <AppText variant="caption" color="warning">
            {t('location.banner.lastFix', {
              age: formatAge(location.fixedAt, nowMs),
            })}
          </AppText>
        )}
      </View>
      <Button
        variant="text"
        isCompact
        label={t(location ? 'location.banner.change' : 'location.banner.set')}
        aria-label={t(
          location ? 'location.banner.changeLabel' : 'location.banner.set',
        )}
        onPress={() => navigation.navigate('CitySearch')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  texts: {flex: 1},
});
