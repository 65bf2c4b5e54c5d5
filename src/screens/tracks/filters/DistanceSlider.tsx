import {sortedIndex} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useProfile} from '../../../api/profile';
import {AppText} from '../../../components/AppText';
import {Section} from '../../../components/Section';
import {convertToKm} from '../../../domain/distance';
import {useLocationStore} from '../../../stores/location';
import {StepSlider} from './StepSlider';
import {useRadiusFormatter} from './useRadiusFormatter';

/** The slider's stops, finer at short range. One more stop means "any". */
const STOPS = {
  km: [
    5, 10, 15, 20, 25, 30, 40, 50, 60, 80, 100, 120, 150, 200, 250, 300, 400,
    500,
  ],
  mi: [3, 5, 10, 15, 20, 25, 30, 40, 50, 60, 75, 100, 125, 150, 200, 250, 310],
};

interface Props {
  maxDistanceKm: number | null;
  onChange: (maxDistanceKm: number | null) => void;
}

export function DistanceSlider({maxDistanceKm, onChange}: Props) {
  const {t} = useTranslation();
  const {units} = useProfile();
  const formatRadius = useRadiusFormatter();
  const hasLocation = useLocationStore(state => state.location !== null);
  const stopsKm = STOPS[units].map(stop => convertToKm(stop, units));
  const radiusKm = hasLocation ? maxDistanceKm : null;
  const valueLabel =
    radiusKm === null
      ? t('tracks.filters.anyDistance')
      : formatRadius(radiusKm);

  return (
    <Section
      title={t('tracks.filters.maxDistance')}
      action={
        <AppText
          variant="section"
          color={hasLocation ? 'primary' : 'textMuted'}>
          {valueLabel}
        </AppText>
      }>
      <View>
        <StepSlider
          label={t('tracks.filters.maxDistance')}
          valueLabel={valueLabel}
          value={sortedIndex(stopsKm, radiusKm ?? Infinity)}
          maximumValue={stopsKm.length}
          disabled={!hasLocation}
          onChange={stopIndex => onChange(stopsKm[stopIndex] ?? null)}
        />
        <View style={styles.captions}>
          <AppText variant="caption" color="textMuted">
            {hasLocation
              ? formatRadius(stopsKm[0])
              : t('tracks.filters.needsLocation')}
          </AppText>
          {hasLocation && (
            <AppText variant="caption" color="textMuted">
              {t('tracks.filters.anyDistance')}
            </AppText>
          )}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  captions: {flexDirection: 'row', justifyContent: 'space-between'},
});
