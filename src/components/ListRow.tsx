import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  icon,
  title,
  subtitle,
  value,
  onPress,
  disabled,
  trailing = onPress && <Icon name="chevron-right" color="textMuted" />,
}: ListRowProps) {
  const content = (
    <>
      <Icon name={icon} />
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="secondary"
          color="textMuted"
          align="right"
          maxFontSizeMultiplier={1.3}
          numberOfLines={2}
          style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: {flex: 1, paddingVertical: spacing.sm},
  value: {maxWidth: '36%'},
});
