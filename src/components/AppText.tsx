import {Text, type TextProps} from 'react-native';

import {type ColorName, type TextVariant, useTheme} from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const {colors, typography} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
