import {useTranslation} from 'react-i18next';

import {splitPlaceLabel} from '../../domain/places';
import {useLocationStore} from '../../stores/location';

/** Names what distances are measured from. */
export function useLocationSourceLabel(): string {
  const {t} = useTranslation();
  const location = useLocationStore(state => state.location);
  if (!location) {
    return t('location.sources.none');
  }
  return location.label === null
    ? t('location.sources.gps')
    : splitPlaceLabel(location.label).name;
}
