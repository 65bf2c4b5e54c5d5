import {Children, isValidElement} from 'react';
import {View} from 'react-native';

import {createStyles} from '../theme';
import {Card, type CardProps} from './Card';

/** A card with a divider between its children. */
export function RowGroup({children, ...cardProps}: CardProps) {
  const styles = useStyles();
  return (
    <Card isFlush {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
}));
