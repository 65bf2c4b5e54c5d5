import {useTranslation} from 'react-i18next';

import {useProfile} from '../../api/profile';
import type {Coordinates} from '../../domain/coordinates';
import {convertFromKm, getDistanceKm} from '../../domain/distance';
import {useLocationStore} from '../../stores/location';

/** Returns a function that formats kilometres in the user's units. */
export function useDistanceFormatter(): (distanceKm: number) => string {
  const {t} = useTranslation();
  const {units} = useProfile();
  return distanceKm =>
    t(`tracks.distance.${units}`, {value: convertFromKm(distanceKm, units)});
}

/** The distance to `position`, such as "3.0 km". Null without a location. */
export function useDistanceLabel(
  position: Coordinates | undefined,
): string | null {
  const formatDistance = useDistanceFormatter();
  const location = useLocationStore(state => state.location);
  return location && position
    ? formatDistance(getDistanceKm(location, position))
    : null;
}
