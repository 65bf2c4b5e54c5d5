import {without, xor} from 'lodash-es';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Section} from '../../../components/Section';
import {formatWeekday} from '../../../i18n/weekdays';
import {ButtonRow} from '../../../components/ButtonRow';
import {DAY_INDEXES} from './weekHours';

interface Props {
  sourceIndex: number;
  onCopy: (dayIndexes: number[]) => void;
  onCancel: () => void;
}

export function CopyDayPanel({sourceIndex, onCopy, onCancel}: Props) {
  const {t} = useTranslation();
  const [targetIndexes, setTargetIndexes] = useState<number[]>([]);
  const otherIndexes = without(DAY_INDEXES, sourceIndex);
  const areAllSelected = targetIndexes.length === otherIndexes.length;
  return (
    <Section title={t('trackAdmin.hours.copyTo')}>
      <ChipGroup>
        <Chip
          label={t('trackAdmin.hours.everyDay')}
          isSelected={areAllSelected}
          onPress={() => setTargetIndexes(areAllSelected ? [] : otherIndexes)}
        />
        {otherIndexes.map(dayIndex => (
          <Chip
            key={dayIndex}
            label={formatWeekday(dayIndex + 1, 'short')}
            aria-label={formatWeekday(dayIndex + 1, 'long')}
            isSelected={targetIndexes.includes(dayIndex)}
            onPress={() => setTargetIndexes(xor(targetIndexes, [dayIndex]))}
          />
        ))}
      </ChipGroup>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          isCompact
          label={t('trackAdmin.hours.copy')}
          disabled={targetIndexes.length === 0}
          onPress={() => onCopy(targetIndexes)}
        />
      </ButtonRow>
    </Section>
  );
}
