import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';

interface Props {
  title: string;
  /** A large title, for the sections of a sheet or a long form. */
  isProminent?: boolean;
  /** Shown at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({title, isProminent, action, children}: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={isProminent ? 'section' : 'label'}
          color={isProminent ? 'text' : 'textMuted'}
          style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
