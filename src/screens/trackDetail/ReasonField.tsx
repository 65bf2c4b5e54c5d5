import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldError} from '../../components/FieldError';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {Touchable} from '../../components/Touchable';
import {
  type FormControl,
  REPORT_REASONS,
  type trackReportSchema,
} from './schemas';

const REASON_ICONS = {
  closed_for_good: 'lock',
  wrong_position: 'map-marker-question',
  wrong_details: 'text-box-edit',
} as const;

export function ReasonField({
  control,
}: {
  control: FormControl<typeof trackReportSchema>;
}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'reason'});
  const label = t('trackDetail.report.reason');

  return (
    <Section title={label}>
      <RowGroup role="radiogroup" aria-label={label}>
        {REPORT_REASONS.map(reason => {
          const isChecked = reason === field.value;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isChecked}
              onPress={() => field.onChange(reason)}>
              <ListRow
                icon={REASON_ICONS[reason]}
                title={t(`trackDetail.report.reasons.${reason}`)}
                subtitle={t(`trackDetail.report.reasonHints.${reason}`)}
                trailing={
                  <Icon
                    name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isChecked ? 'primary' : 'outline'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
