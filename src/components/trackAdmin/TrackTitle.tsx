import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {AppText} from '../AppText';
import {Pill} from '../Pill';
import {spacing, type Tone} from '../../theme';

const STATUS_TONES: Record<Schemas['TrackStatus'], Tone> = {
  pending: 'warning',
  published: 'success',
  rejected: 'error',
  archived: 'neutral',
};

export type TrackIdentity = Pick<
  Schemas['TrackDetail'],
  'id' | 'name' | 'type' | 'photoKey' | 'status'
>;

interface Props {
  track: TrackIdentity;
  variant: 'heading' | 'section';
  showsStatus?: boolean;
}

/** The track's name. Its status follows on the same line when both fit. */
export function TrackTitle({
  track: {name, status},
  variant,
  showsStatus,
}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant={variant} style={styles.name}>
        {name}
      </AppText>
      {showsStatus && (
        <Pill
          tone={STATUS_TONES[status]}
          label={t(`common.trackStatuses.${status}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: {flexShrink: 1},
});
