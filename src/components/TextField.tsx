import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {countCharacters} from '../forms/rules';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {IconButton} from './IconButton';
import {InputBox, type InputBoxProps} from './InputBox';

export interface TextFieldProps extends InputBoxProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Pasted text is never cut; validation reports the excess. */
  characterLimit?: number;
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  isPassword = false,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? '');
  const passwordProps: InputBoxProps = {
    icon: 'lock-outline',
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
        color="textMuted"
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'error' : 'textMuted'}>
            {`${characterCount}/${characterLimit}`}
          </AppText>
        )}
      </View>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={error !== undefined}
        {...(isPassword && passwordProps)}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', gap: spacing.sm},
  label: {flex: 1},
});
