import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton';
import {InputBox, type InputBoxProps} from './InputBox';

interface Props extends InputBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({label, ...inputProps}: Props) {
  const {t} = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color="textMuted"
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
