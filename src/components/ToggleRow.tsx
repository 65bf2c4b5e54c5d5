import {View} from 'react-native';

import {createStyles} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

interface Props extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle' | 'disabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch, so that its whole width is the touch target. */
export function ToggleRow({isOn, onChange, disabled, ...rowProps}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
}));
