import {xor} from 'lodash-es';
import {useTranslation} from 'react-i18next';

import {Chip, ChipGroup} from '../../../components/Chip';
import {Section} from '../../../components/Section';
import {
  SERVICE_ICONS,
  SERVICES,
  TRACK_TYPE_ICONS,
  TRACK_TYPES,
} from '../../../components/tracks/trackIcons';
import type {TrackFilters} from '../../../domain/trackFilters';
import {TOGGLE_FILTERS} from './useActiveFilters';

const TOGGLE_ICONS = {
  isOpenToday: 'clock-outline',
  isOpenThisWeekend: 'calendar-weekend',
  isFollowed: 'bell-ring',
} as const;

interface Props {
  filters: TrackFilters;
  onChange: (changes: Partial<TrackFilters>) => void;
}

export function FilterChips({filters, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('tracks.filters.showOnly')}>
        <ChipGroup>
          {TOGGLE_FILTERS.map(name => (
            <Chip
              key={name}
              icon={TOGGLE_ICONS[name]}
              label={t(`tracks.filters.${name}`)}
              isSelected={filters[name]}
              onPress={() => onChange({[name]: !filters[name]})}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('tracks.filters.types')}>
        <ChipGroup>
          {TRACK_TYPES.map(type => (
            <Chip
              key={type}
              icon={TRACK_TYPE_ICONS[type]}
              label={t(`common.trackTypes.${type}`)}
              isSelected={filters.types.includes(type)}
              onPress={() => onChange({types: xor(filters.types, [type])})}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('tracks.filters.services')}>
        <ChipGroup>
          {SERVICES.map(service => (
            <Chip
              key={service}
              icon={SERVICE_ICONS[service]}
              label={t(`common.services.${service}`)}
              isSelected={filters.services.includes(service)}
              onPress={() =>
                onChange({services: xor(filters.services, [service])})
              }
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
}
