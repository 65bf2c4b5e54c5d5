import {without} from 'lodash-es';
import {useTranslation} from 'react-i18next';

import type {TrackFilters} from '../../../domain/trackFilters';
import {useFilterStore} from '../../../stores/filters';
import {useLocationStore} from '../../../stores/location';
import {useRadiusFormatter} from './useRadiusFormatter';

export const TOGGLE_FILTERS = [
  'isOpenToday',
  'isOpenThisWeekend',
  'isFollowed',
] as const;

interface ActiveFilter {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<TrackFilters>;
}

export function useActiveFilters(): ActiveFilter[] {
  const {t} = useTranslation();
  const formatRadius = useRadiusFormatter();
  const filters = useFilterStore(state => state.filters);
  const hasLocation = useLocationStore(state => state.location !== null);

  const activeFilters: ActiveFilter[] = [
    ...TOGGLE_FILTERS.filter(name => filters[name]).map(name => ({
      label: t(`tracks.filters.${name}`),
      removal: {[name]: false},
    })),
    ...filters.types.map(type => ({
      label: t(`common.trackTypes.${type}`),
      removal: {types: without(filters.types, type)},
    })),
    ...filters.services.map(service => ({
      label: t(`common.services.${service}`),
      removal: {services: without(filters.services, service)},
    })),
  ];
  if (hasLocation && filters.maxDistanceKm !== null) {
    activeFilters.push({
      label: t('tracks.filters.within', {
        distance: formatRadius(filters.maxDistanceKm),
      }),
      removal: {maxDistanceKm: null},
    });
  }
  return activeFilters;
}
