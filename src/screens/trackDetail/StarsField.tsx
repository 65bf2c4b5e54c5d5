import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/FieldError';
import {StarInput} from '../../components/ratings/StarInput';
import {spacing} from '../../theme';
import type {FormControl, ratingSchema} from './schemas';

export function StarsField({
  control,
}: {
  control: FormControl<typeof ratingSchema>;
}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'stars'});
  const question = t('trackDetail.rate.question');
  const verdicts = t('trackDetail.rate.verdicts', {returnObjects: true});

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="section" align="center">
          {question}
        </AppText>
        <StarInput
          label={question}
          value={field.value}
          onChange={field.onChange}
        />
        <AppText
          aria-live="polite"
          variant="secondaryStrong"
          color={field.value > 0 ? 'primary' : 'textMuted'}
          align="center">
          {verdicts[field.value]}
        </AppText>
      </Card>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
});
