import {xor} from 'lodash-es';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chip, ChipGroup} from '../../../components/Chip';
import {
  SERVICE_ICONS,
  SERVICES,
  TRACK_TYPE_ICONS,
  TRACK_TYPES,
} from '../../../components/tracks/trackIcons';
import {TrackField} from './TrackField';
import type {TrackFormValues} from './trackFormValues';

export function TypeField() {
  const {t} = useTranslation();
  const {field} = useController<TrackFormValues, 'type'>({name: 'type'});
  return (
    <TrackField name="type">
      <ChipGroup role="radiogroup" aria-label={t('trackAdmin.fields.type')}>
        {TRACK_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            isRaised
            icon={TRACK_TYPE_ICONS[type]}
            label={t(`common.trackTypes.${type}`)}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipGroup>
    </TrackField>
  );
}

export function ServicesField() {
  const {t} = useTranslation();
  const {field} = useController<TrackFormValues, 'services'>({
    name: 'services',
  });
  return (
    <TrackField name="services">
      <ChipGroup>
        {SERVICES.map(service => (
          <Chip
            key={service}
            isRaised
            icon={SERVICE_ICONS[service]}
            label={t(`common.services.${service}`)}
            isSelected={field.value.includes(service)}
            onPress={() => field.onChange(xor(field.value, [service]).sort())}
          />
        ))}
      </ChipGroup>
    </TrackField>
  );
}
