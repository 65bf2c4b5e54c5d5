import {type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {createStyles, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** The raised box that text and search fields share. */
export function InputBox({
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {icon && <Icon name={icon} color="textMuted" />}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    paddingRight: theme.spacing.xs,
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.isDark ? theme.colors.divider : theme.colors.surface,
    backgroundColor: theme.colors.surface,
    ...theme.shadows.raised,
  },
  focused: {borderColor: theme.colors.primary},
  invalid: {borderColor: theme.colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: theme.spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: theme.colors.text,
    fontSize: theme.typography.body.fontSize,
  },
  multiline: {minHeight: 120, textAlignVertical: 'top'},
}));
