import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const LEADING_ICONS = {back: 'arrow-left', close: 'close'} as const;

interface Props {
  title: string;
  /** Omit it on a tab, whose header has a large title instead. */
  leading?: keyof typeof LEADING_ICONS;
  action?: ReactNode;
}

export function ScreenHeader({title, leading, action}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        {leading && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(`common.${leading}`)}
            onPress={() => navigation.goBack()}
            style={styles.leading}
          />
        )}
        <AppText
          role="heading"
          variant={leading ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.3}
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    // With large text, the action moves below the title.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  leading: {marginLeft: -spacing.md},
  title: {flexShrink: 1},
});
