import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {Chip, ChipGroup} from '../Chip';
import {ListRow} from '../ListRow';
import {RowGroup} from '../RowGroup';
import {Section} from '../Section';
import {SERVICE_ICONS} from '../tracks/trackIcons';
import {WeeklyHours} from './WeeklyHours';

/** A catalog summary, with the other fields once the detail has loaded. */
export type PartialTrackDetail = Schemas['TrackSummary'] &
  Partial<Schemas['TrackDetail']>;

export function TrackInfo({track}: {track: PartialTrackDetail}) {
  const {t} = useTranslation();
  return (
    <Section title={t('trackDetail.info')} isProminent>
      <RowGroup isTinted>
        {track.priceText !== '' && (
          <ListRow icon="cash" title={track.priceText} />
        )}
        {track.hours.length > 0 ? (
          <WeeklyHours track={track} note={track.hoursNote} />
        ) : (
          <ListRow
            icon="clock-outline"
            title={track.hoursNote || t('trackDetail.hours.unknown')}
            subtitle={t('trackDetail.hours.unknownHint')}
          />
        )}
        {track.photographer ? (
          <ListRow
            icon="camera"
            title={track.photographer}
            subtitle={t('trackDetail.photographer')}
          />
        ) : null}
      </RowGroup>
      {track.services.length > 0 && (
        <ChipGroup role="group" aria-label={t('trackDetail.servicesLabel')}>
          {track.services.map(service => (
            <Chip
              key={service}
              icon={SERVICE_ICONS[service]}
              label={t(`common.services.${service}`)}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}
