import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

/** Shares one line between buttons, and wraps them when their labels need it. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '35%', maxWidth: '100%'},
});
