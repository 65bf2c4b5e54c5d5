import {useTranslation} from 'react-i18next';

import {useProfile} from '../../../api/profile';
import {convertFromKm} from '../../../domain/distance';

/** Returns a function that formats a radius in whole kilometres or miles. */
export function useRadiusFormatter(): (radiusKm: number) => string {
  const {t} = useTranslation();
  const {units} = useProfile();
  return radiusKm =>
    t(`tracks.wholeDistance.${units}`, {
      value: Math.round(convertFromKm(radiusKm, units)),
    });
}
