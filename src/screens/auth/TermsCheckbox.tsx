import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {sizes, spacing} from '../../theme';

interface Props {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function TermsCheckbox({isChecked, onChange, error}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          onPress={() => onChange(!isChecked)}
          style={styles.checkbox}>
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={error ? 'error' : 'primary'}
          />
          <AppText variant="secondary" style={styles.label}>
            {t('auth.acceptTerms')}
          </AppText>
        </Touchable>
        <Button
          variant="text"
          isCompact
          label={t('auth.readTerms')}
          onPress={() => navigation.navigate('Legal')}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  checkbox: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {flex: 1},
});
