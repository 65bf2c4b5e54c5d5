import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RowGroup} from '../../../components/RowGroup';
import {ToggleRow} from '../../../components/ToggleRow';
import {TrackField} from '../form/TrackField';
import type {TrackFormValues} from '../form/trackFormValues';
import {DayEditor} from './DayEditor';
import {DayRow} from './DayRow';
import {replaceDays} from './weekHours';

export function HoursField() {
  const {t} = useTranslation();
  const {field} = useController<TrackFormValues, 'hours'>({name: 'hours'});
  const {value: hours, onChange} = field;
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  return (
    <TrackField name="hours">
      <RowGroup>
        <ToggleRow
          icon="clock-outline"
          title={t('trackAdmin.hours.toggle')}
          subtitle={t(
            `trackAdmin.hours.${hours.isKnown ? 'known' : 'unknown'}`,
          )}
          isOn={hours.isKnown}
          onChange={isKnown => onChange({...hours, isKnown})}
        />
        {hours.isKnown &&
          hours.days.map((intervals, dayIndex) => {
            const isExpanded = dayIndex === expandedIndex;
            return (
              <View key={dayIndex}>
                <DayRow
                  dayIndex={dayIndex}
                  intervals={intervals}
                  isExpanded={isExpanded}
                  onPress={() => setExpandedIndex(isExpanded ? null : dayIndex)}
                />
                {isExpanded && (
                  <DayEditor
                    dayIndex={dayIndex}
                    intervals={intervals}
                    onChange={changed =>
                      onChange(replaceDays(hours, [dayIndex], changed))
                    }
                    onCopy={dayIndexes => {
                      onChange(replaceDays(hours, dayIndexes, intervals));
                      setExpandedIndex(null);
                    }}
                  />
                )}
              </View>
            );
          })}
      </RowGroup>
    </TrackField>
  );
}
