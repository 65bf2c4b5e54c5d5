import {parseISO} from 'date-fns';
import {isEqual} from 'lodash-es';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Chip, ChipGroup} from '../../components/Chip';
import {FieldError} from '../../components/FieldError';
import {ListRow} from '../../components/ListRow';
import {formatClosureDay} from '../../components/notices/noticeTexts';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {useDeviceServices} from '../../contexts/DeviceServices';
import {
  type ClosureDays,
  formatIsoDate,
  formatIsoDay,
  getClosureShortcuts,
  setClosureDay,
} from './closureDays';
import {useTrackToday} from './useTrackToday';

const DAY_ROWS = [
  {name: 'firstDay', icon: 'calendar-start'},
  {name: 'lastDay', icon: 'calendar-end'},
] as const;

interface Props {
  trackId: string;
  value: ClosureDays;
  isInvalid: boolean;
  onChange: (days: ClosureDays) => void;
}

export function ClosureDaysField({trackId, value, isInvalid, onChange}: Props) {
  const {t} = useTranslation();
  const {DateTimePicker} = useDeviceServices();
  const today = useTrackToday(trackId);
  const [editedDay, setEditedDay] = useState<keyof ClosureDays | null>(null);
  const emptyDayLabel = t(
    value.firstDay ? 'notices.compose.noLastDay' : 'notices.compose.chooseDay',
  );

  return (
    <Section title={t('notices.compose.closureDays')}>
      <ChipGroup
        role="radiogroup"
        aria-label={t('notices.compose.closureDays')}>
        {getClosureShortcuts(today).map(({name, days}) => (
          <Chip
            key={name}
            isRaised
            role="radio"
            label={t(`notices.compose.shortcuts.${name}`)}
            isSelected={isEqual(days, value)}
            onPress={() => onChange(days)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        {DAY_ROWS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`notices.compose.${name}`)}
            value={value[name] ? formatClosureDay(value[name]) : emptyDayLabel}
            onPress={() => setEditedDay(name)}
          />
        ))}
      </RowGroup>
      {isInvalid && <FieldError message={t('notices.compose.invalidDays')} />}
      <AppText variant="caption" color="textMuted">
        {t(
          value.firstDay
            ? 'notices.compose.datedHint'
            : 'notices.compose.undatedHint',
        )}
      </AppText>
      {editedDay && (
        <DateTimePicker
          mode="date"
          title={t(`notices.compose.${editedDay}`)}
          value={parseISO(
            value[editedDay] ?? value.firstDay ?? formatIsoDay(today),
          )}
          minimumDate={parseISO(formatIsoDay(today))}
          onConfirm={date => {
            setEditedDay(null);
            onChange(
              setClosureDay(value, editedDay, formatIsoDate(date), today),
            );
          }}
          onCancel={() => setEditedDay(null)}
        />
      )}
    </Section>
  );
}
