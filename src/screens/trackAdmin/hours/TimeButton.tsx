import {format, parse} from 'date-fns';
import {useState} from 'react';

import {Button} from '../../../components/Button';
import {useDeviceServices} from '../../../contexts/DeviceServices';
import {createStyles} from '../../../theme';

const TIME_FORMAT = 'HH:mm';
/** A date without a daylight-saving change, so that every time exists on it. */
const REFERENCE_DATE = new Date(2024, 0, 10);

interface Props {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

export function TimeButton({label, time, onChange}: Props) {
  const styles = useStyles();
  const {DateTimePicker} = useDeviceServices();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={time}
        aria-label={`${label} ${time}`}
        onPress={() => setIsPicking(true)}
        style={styles.button}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={label}
          value={parse(time, TIME_FORMAT, REFERENCE_DATE)}
          onConfirm={value => {
            setIsPicking(false);
            onChange(format(value, TIME_FORMAT));
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  button: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
